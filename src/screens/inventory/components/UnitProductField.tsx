import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getCategoryIcon, ListCard} from '../../../components';
import {ProductPickerSheet} from '../../../components/stock/ProductPickerSheet';
import {useGetProductDetailQuery} from '../../../features/inventoryApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {convertSearchToPrefill} from '../../products/productForm';

interface UnitProductFieldProps {
  productId: string;
  onChange(productId: string): void;
}

export function UnitProductField({productId, onChange}: UnitProductFieldProps): ReactNode {
  const {t} = useTranslation();
  const {formatModelName} = useFormatters();
  const navigation = useRootNavigation();
  const isScreenFocused = useIsFocused();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const product = useGetProductDetailQuery(productId).currentData?.product;
  return (
    <>
      <ListCard
        icon={getCategoryIcon(product?.category ?? 'other')}
        title={product ? formatModelName(product) : t('common.loading')}
        subtitle={t('inventory.correctUnit.changeProduct')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && isScreenFocused && (
        <ProductPickerSheet
          onSelect={selectedId => {
            onChange(selectedId);
            setIsPickerOpen(false);
          }}
          onNewModel={modelName =>
            navigation.push('ProductForm', convertSearchToPrefill(modelName))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
