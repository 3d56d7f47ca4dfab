import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, QueryView, Screen} from '../../components';
import {OpenCredits} from '../../components/payments/OpenCredits';
import {useHasRole} from '../../context/ShopProfileContext';
import {useGetSaleDetailQuery} from '../../features/historyApi';
import type {RootScreenProps} from '../../navigation/types';
import {ApprovalsCard} from '../pin/ApprovalsCard';
import {CorrectionActionsCard} from './components/CorrectionActionsCard';
import {CorrectionListCard} from './components/CorrectionListCard';
import {SaleActions} from './components/SaleActions';
import {SaleLinesCard} from './components/SaleLinesCard';
import {SalePaymentsCard} from './components/SalePaymentsCard';
import {SaleSummaryCard} from './components/SaleSummaryCard';

export function SaleDetailScreen({navigation, route}: RootScreenProps<'SaleDetail'>): ReactNode {
  const {t} = useTranslation();
  const isOwner = useHasRole('owner');
  const query = useGetSaleDetailQuery(route.params.saleId);
  const reviewAction = {
    label: t('history.review'),
    onPress: () => navigation.navigate('SyncIssues', undefined, {pop: true}),
  };
  return (
    <Screen
      title={t('history.saleTitle')}
      footer={query.data && <SaleActions detail={query.data} />}>
      <QueryView query={query}>
        {detail => (
          <>
            {detail.sale.syncState === 'conflict' && (
              <Notice
                tone="warning"
                message={t('history.conflictHint')}
                action={isOwner ? reviewAction : undefined}
              />
            )}
            <OpenCredits creditIds={detail.ledger.map(payment => payment.creditId)} />
            <SaleSummaryCard detail={detail} />
            <SaleLinesCard detail={detail} />
            <SalePaymentsCard detail={detail} />
            <ApprovalsCard referenceId={detail.sale.id} />
            <CorrectionActionsCard detail={detail} />
            <CorrectionListCard ledger={detail.ledger} saleCorrections={detail.sale.corrections} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
