import {zodResolver} from '@hookform/resolvers/zod';
import {
  buildProductUpdate,
  hasFieldChanges,
  pickChangedFields,
  type Operation,
  type Product,
} from '@torit/domain';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationWithPhotosMutation} from '../../features/photoApi';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import {useConfirmation, type Confirmation} from '../../hooks/useConfirmation';
import {useFormatters} from '../../hooks/useFormatters';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {findProductWithSameName, listProductsByBarcode} from '../../services/product.service';
import {
  applyFormValues,
  convertToFormInput,
  productFormSchema,
  type ProductForm,
} from './productForm';

export type EditorMode = 'create' | 'update';

/** Where a successful save leads. */
type SaveDestination = 'back' | 'receiveStock';

export interface ProductEditor {
  form: ProductForm;
  saveAction: AsyncAction<[SaveDestination]>;
  /** Set while a save waits for the user's answer. */
  confirmation: Confirmation | null;
  hasUnsavedInput: boolean;
  /** Set from a refused save until the barcode is edited. */
  barcodeErrorMessage: string | undefined;
}

/** Returns null when nothing has changed. */
function buildUpdateOperation(originalProduct: Product, product: Product): Operation | null {
  const changes = pickChangedFields(originalProduct, product);
  return hasFieldChanges(changes)
    ? {operationType: 'product.update', payload: buildProductUpdate(originalProduct, changes)}
    : null;
}

export function useProductEditor(initialProduct: Product, mode: EditorMode): ProductEditor {
  const {t} = useTranslation();
  const {language, formatModelName} = useFormatters();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationWithPhotosMutation();
  const {orm} = useSession().database;
  const [confirmation, requestConfirmation] = useConfirmation();
  // Comparing with a later version would send back the old values of fields that a pull changed.
  const [originalProduct] = useState(initialProduct);
  const [barcodeRefusal, setBarcodeRefusal] = useState<{text: string; message: string}>();
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: {
      ...convertToFormInput(originalProduct, language),
      ...(mode === 'create' && {priceMinor: ''}),
    },
  });
  const barcodeText = useWatch({control: form.control, name: 'barcode'});

  async function findBarcodeOwner({id, barcode}: Product): Promise<Product | undefined> {
    // Two offline devices can give one barcode to two products, which must stay editable.
    if (barcode === null || (mode === 'update' && barcode === originalProduct.barcode)) {
      return undefined;
    }
    const owners = await listProductsByBarcode(orm, barcode);
    return owners.find(owner => owner.id !== id);
  }

  /** Asks about a price of 0 or a repeated name, unless the stored product already has it. */
  async function confirmProduct(product: Product): Promise<boolean> {
    const changes: Partial<Product> =
      mode === 'create' ? product : pickChangedFields(originalProduct, product);
    const isRenamed = 'nameEn' in changes || 'nameBn' in changes || 'variant' in changes;
    const sameNameProduct = isRenamed ? await findProductWithSameName(orm, product) : null;
    const hasZeroPrice = changes.priceMinor === 0 || changes.alternateUnitPriceMinor === 0;
    const messages = [
      sameNameProduct &&
        t('inventory.confirmSave.sameProductName', {name: formatModelName(sameNameProduct)}),
      hasZeroPrice && t('inventory.confirmSave.zeroPrice'),
    ].filter(Boolean);
    return (
      messages.length === 0 ||
      requestConfirmation({
        title: t('inventory.confirmSave.title'),
        message: messages.join('\n'),
        confirmLabel: t('inventory.confirmSave.confirm'),
      })
    );
  }

  function leaveForm(destination: SaveDestination): void {
    if (destination === 'receiveStock') {
      // Replaces this screen if ReceiveStock is not in the stack.
      navigation.popTo('ReceiveStock', {productId: originalProduct.id});
    } else {
      navigation.goBack();
    }
  }

  const saveAction = useAsyncAction((destination: SaveDestination) =>
    form.handleSubmit(async values => {
      const product = applyFormValues(originalProduct, values);
      const barcodeOwner = await findBarcodeOwner(product);
      if (barcodeOwner) {
        const message = t(
          barcodeOwner.isArchived
            ? 'inventory.form.barcodeArchived'
            : 'inventory.form.barcodeTaken',
          {productName: formatModelName(barcodeOwner)},
        );
        setBarcodeRefusal({text: barcodeText, message});
        form.setFocus('barcode');
        return;
      }
      if (!(await confirmProduct(product))) {
        return;
      }
      const operation: Operation | null =
        mode === 'create'
          ? {operationType: 'product.create', payload: product}
          : buildUpdateOperation(originalProduct, product);
      if (operation) {
        await commitOperation({operation, photosByType: {product: values.photos}}).unwrap();
        showToast(t('inventory.form.saved'));
      }
      if (navigation.isFocused()) {
        leaveForm(destination);
      }
    })(),
  );

  return {
    form,
    saveAction,
    confirmation,
    hasUnsavedInput: form.formState.isDirty && !saveAction.isPending,
    barcodeErrorMessage: barcodeRefusal?.text === barcodeText ? barcodeRefusal.message : undefined,
  };
}
