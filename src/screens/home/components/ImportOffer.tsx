import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useListUsedCategoriesQuery} from '../../../features/productSearchApi';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

/** Shown while the shop has no products. */
export function ImportOffer(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const canManageStock = useHasRole('stock_clerk');
  const {data: usedCategories} = useListUsedCategoriesQuery(undefined, {skip: !canManageStock});
  return (
    canManageStock &&
    usedCategories?.length === 0 && (
      <ListCard
        icon="document-text-outline"
        title={t('productImport.title')}
        subtitle={t('productImport.offer')}
        onPress={() => navigation.navigate('ProductImport')}
      />
    )
  );
}
