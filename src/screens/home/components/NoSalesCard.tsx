import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

export function NoSalesCard(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const canSell = useHasRole('cashier');
  const canManageStock = useHasRole('stock_clerk');
  const receiveAction = {
    label: t('common.receiveStock'),
    onPress: () => navigation.navigate('ReceiveStock'),
  };
  return (
    <Card isList>
      <EmptyState
        icon="storefront-outline"
        title={t('home.noSales')}
        message={t('home.noSalesMessage')}
        // A stock clerk who does not sell already has this action in `Shortcuts`.
        action={canSell && canManageStock ? receiveAction : undefined}
      />
    </Card>
  );
}
