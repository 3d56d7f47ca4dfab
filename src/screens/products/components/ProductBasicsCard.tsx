import {isSerializedByDefault, STOCK_TYPES, type ProductCategory} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField} from '../../../components';
import type {ProductForm} from '../productForm';
import type {EditorMode} from '../useProductEditor';
import {useStockType} from '../useStockType';
import {CategoryField} from './CategoryField';
import {StockTypeField} from './StockTypeField';

export function ProductBasicsCard({form, mode}: {form: ProductForm; mode: EditorMode}): ReactNode {
  const {t} = useTranslation();
  const [stockType, setStockType] = useStockType(form);
  // Until the user chooses it, the tracking of a new product follows its category.
  const [isTrackingChosen, setIsTrackingChosen] = useState(mode === 'update');

  function applyCategoryTracking(category: ProductCategory): void {
    if (!isTrackingChosen) {
      setStockType(isSerializedByDefault(category) ? 'serialized' : 'bulk');
    }
  }

  return (
    <Card>
      <FormTextField
        form={form}
        name="nameEn"
        nextName="nameBn"
        label={t('inventory.form.nameEn')}
      />
      <FormTextField
        form={form}
        name="nameBn"
        label={t('inventory.form.nameBn')}
        hint={t('inventory.form.nameHint')}
      />
      <CategoryField form={form} onChange={applyCategoryTracking} />
      {mode === 'create' && (
        <StockTypeField
          stockTypes={STOCK_TYPES}
          value={stockType}
          onChange={value => {
            setIsTrackingChosen(true);
            setStockType(value);
          }}
        />
      )}
    </Card>
  );
}
