import {getDefaultWarrantyMonths, getStockType, type StockType} from '@torit/domain';
import {useController} from 'react-hook-form';
import {useFormatters} from '../../hooks/useFormatters';
import {formatWarrantyInput, type ProductForm} from './productForm';

/** Returns the form's stock type, and a setter that also adjusts the fields that depend on it. */
export function useStockType(form: ProductForm): [StockType, (stockType: StockType) => void] {
  const {language} = useFormatters();
  const {field: serialized} = useController({control: form.control, name: 'serialized'});
  const {field: isService} = useController({control: form.control, name: 'isService'});

  const formatDefaultWarranty = (isSerialized: boolean): string =>
    formatWarrantyInput(getDefaultWarrantyMonths(isSerialized), language);

  function setStockType(stockType: StockType): void {
    const isSerialized = stockType === 'serialized';
    // A warranty that the user typed stays.
    if (form.getValues('warrantyMonths') === formatDefaultWarranty(serialized.value)) {
      form.setValue('warrantyMonths', formatDefaultWarranty(isSerialized));
    }
    serialized.onChange(isSerialized);
    isService.onChange(stockType === 'service');
    if (stockType !== 'bulk') {
      form.setValue('hasPacks', false);
    }
    if (stockType === 'service') {
      // The field is hidden, so invalid text in it would block the save unseen.
      form.resetField('lowStockThreshold');
    }
    if (stockType === 'service' && !form.getFieldState('category').isDirty) {
      form.setValue('category', 'other');
    }
  }

  return [getStockType({serialized: serialized.value, isService: isService.value}), setStockType];
}
