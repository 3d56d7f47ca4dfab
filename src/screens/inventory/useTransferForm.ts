import {zodResolver} from '@hookform/resolvers/zod';
import {
  createIntegerSchema,
  createNumberInputSchema,
  idSchema,
  LIMITS,
  type Product,
  type StockUnit,
} from '@torit/domain';
import {useState} from 'react';
import {useFieldArray, useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useSession} from '../../context/SessionContext';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {useFormatters} from '../../hooks/useFormatters';
import {useUnitLocationFormatter} from '../../hooks/useUnitLocationFormatter';
import {findCodeMatch, hasCodeFormat, type UnitMatch} from '../../services/codeLookup.service';
import type {StockedProduct} from '../../services/productSearch.service';

const transferItemSchema = z
  .object({
    product: z.custom<Product>(),
    /** Null for a quantity of a bulk product. */
    unit: z.custom<StockUnit | null>(),
    stockCount: z.number(),
    pieceCount: z.string(),
  })
  .transform((item, context) => {
    const result = createNumberInputSchema(createIntegerSchema(1, item.stockCount)).safeParse(
      item.pieceCount,
    );
    if (result.success) {
      return {...item, pieceCount: result.data};
    }
    context.addIssue({
      code: 'custom',
      message: result.error.issues[0].message,
      path: ['pieceCount'],
    });
    return z.NEVER;
  });

const transferFormSchema = z.object({targetBranchId: idSchema, items: z.array(transferItemSchema)});

type TransferItem = z.input<typeof transferItemSchema>;

interface TransferFeedback {
  tone: 'success' | 'error';
  message: string;
}

export interface TransferForm {
  form: UseFormReturn<
    z.input<typeof transferFormSchema>,
    unknown,
    z.output<typeof transferFormSchema>
  >;
  /** Newest first. */
  items: (TransferItem & {id: string})[];
  /** The result of the latest `addCode` or `addProduct`. */
  feedback: TransferFeedback | null;
  /** Adds the unit or product with a serial or barcode. Returns false for search text that is no code. */
  addCode(code: string, options?: {isSearchText: boolean}): Promise<boolean>;
  addProduct(stockedProduct: StockedProduct): void;
  removeItem(index: number): void;
}

function getItemKey({unit, product}: TransferItem): string {
  return (unit ?? product).id;
}

/** The unsaved transfer from the device's branch. */
export function useTransferForm(initialTargetBranchId: string): TransferForm {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const {getErrorMessage} = useErrorMessages();
  const formatUnitLocation = useUnitLocationFormatter();
  const session = useSession();
  const [feedback, setFeedback] = useState<TransferFeedback | null>(null);
  const form = useForm({
    resolver: zodResolver(transferFormSchema),
    defaultValues: {targetBranchId: initialTargetBranchId, items: []},
  });
  const {fields, prepend, remove} = useFieldArray({control: form.control, name: 'items'});
  const showError = (message: string): void => setFeedback({tone: 'error', message});

  function addItem(item: TransferItem): void {
    const items = form.getValues('items');
    const name = item.unit?.serial ?? formatModelName(item.product);
    if (items.map(getItemKey).includes(getItemKey(item))) {
      showError(t('inventory.transfer.alreadyListed', {name}));
    } else if (items.length >= LIMITS.transferItemCount) {
      showError(t('inventory.transfer.listFull', {itemCount: LIMITS.transferItemCount}));
    } else {
      prepend(item, {shouldFocus: false});
      setFeedback({tone: 'success', message: t('inventory.receive.added', {serial: name})});
    }
  }

  function addUnit(match: UnitMatch): void {
    const {unit, product} = match;
    if (unit.status === 'in_stock' && unit.branchId === session.branchId) {
      addItem({product, unit, stockCount: 1, pieceCount: '1'});
    } else {
      showError(formatUnitLocation(match));
    }
  }

  function addProduct({product, stockCount}: StockedProduct): void {
    const name = formatModelName(product);
    if (stockCount <= 0) {
      showError(t('inventory.transfer.noStock', {name}));
    } else if (product.serialized) {
      showError(t('inventory.transfer.needsSerial', {name}));
    } else {
      addItem({product, unit: null, stockCount, pieceCount: ''});
    }
  }

  async function addCode(code: string, {isSearchText = false} = {}): Promise<boolean> {
    try {
      const match = await findCodeMatch(session, code);
      if (match?.type === 'unit') {
        addUnit(match);
      } else if (match?.type === 'product') {
        addProduct(match);
      } else if (match) {
        showError(t('inventory.transfer.ambiguousCode'));
      } else if (isSearchText && !hasCodeFormat(code)) {
        return false;
      } else {
        showError(t('sell.code.unknown', {code: code.slice(0, LIMITS.serialLength)}));
      }
    } catch (error) {
      showError(getErrorMessage(error));
    }
    return true;
  }

  function removeItem(index: number): void {
    remove(index);
    setFeedback(null);
  }

  return {form, items: fields, feedback, addCode, addProduct, removeItem};
}
