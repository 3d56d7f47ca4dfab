import {createDraftProduct, generateId, type Product} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ConfirmSheet,
  DiscardGuard,
  FormTextField,
  QueryScreen,
  ScanButton,
  Screen,
} from '../../components';
import {FormPhotoField} from '../../components/photos';
import {useGetProductDetailQuery} from '../../features/inventoryApi';
import type {RootScreenProps} from '../../navigation/types';
import {PricingFields} from './components/PricingFields';
import {ProductBasicsCard} from './components/ProductBasicsCard';
import {SaveProductButtons} from './components/SaveProductButtons';
import {useProductEditor, type EditorMode} from './useProductEditor';

function ProductFormView({product, mode}: {product: Product; mode: EditorMode}): ReactNode {
  const {t} = useTranslation();
  const {form, saveAction, confirmation, hasUnsavedInput, barcodeErrorMessage} = useProductEditor(
    product,
    mode,
  );
  const isService = useWatch({control: form.control, name: 'isService'});
  return (
    <Screen
      title={t(mode === 'create' ? 'inventory.addProduct' : 'inventory.editProduct')}
      footer={<SaveProductButtons saveAction={saveAction} mode={mode} isService={isService} />}>
      <ProductBasicsCard form={form} mode={mode} />
      <PricingFields form={form} mode={mode} />
      <Card title={t('inventory.product.details')}>
        <FormTextField
          isOptional
          form={form}
          name="brand"
          nextName="model"
          label={t('inventory.product.brand')}
        />
        <FormTextField
          isOptional
          form={form}
          name="model"
          nextName="variant"
          label={t('inventory.product.model')}
        />
        <FormTextField
          isOptional
          form={form}
          name="variant"
          nextName="barcode"
          label={t('inventory.product.variant')}
          hint={t('inventory.form.variantHint')}
        />
        <FormTextField
          isOptional
          form={form}
          name="barcode"
          inputType="code"
          label={t('inventory.product.barcode')}
          errorMessage={barcodeErrorMessage}
          trailing={
            <ScanButton
              label={t('inventory.form.scanBarcode')}
              onScan={code =>
                form.setValue('barcode', code, {shouldDirty: true, shouldValidate: true})
              }
            />
          }
        />
        <FormPhotoField isOptional form={form} name="photos" label={t('photos.title')} />
      </Card>
      {confirmation && <ConfirmSheet {...confirmation} />}
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} />
    </Screen>
  );
}

function StoredProductForm({productId}: {productId: string}): ReactNode {
  const {t} = useTranslation();
  const query = useGetProductDetailQuery(productId);
  return (
    <QueryScreen query={query} title={t('inventory.editProduct')}>
      {({product}) => <ProductFormView product={product} mode="update" />}
    </QueryScreen>
  );
}

export function ProductFormScreen({route: {params}}: RootScreenProps<'ProductForm'>): ReactNode {
  const [newProductId] = useState(generateId);
  return params?.productId ? (
    <StoredProductForm productId={params.productId} />
  ) : (
    <ProductFormView product={createDraftProduct(newProductId, params)} mode="create" />
  );
}
