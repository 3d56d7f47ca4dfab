import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, QueryView, Screen} from '../../components';
import {useGetSaleDetailQuery} from '../../features/historyApi';
import type {RootScreenProps} from '../../navigation/types';
import {SaleLinesCard} from './components/SaleLinesCard';
import {SalePaymentsCard} from './components/SalePaymentsCard';
import {SaleSummaryCard} from './components/SaleSummaryCard';

export function SaleDetailScreen({navigation, route}: RootScreenProps<'SaleDetail'>): ReactNode {
  const {saleId} = route.params;
  const {t} = useTranslation();
  const query = useGetSaleDetailQuery(saleId);
  return (
    <Screen
      title={t('history.saleTitle')}
      footer={
        query.data && (
          <Button
            icon="print-outline"
            label={t('history.reprint')}
            onPress={() => navigation.navigate('Receipt', {saleId})}
          />
        )
      }>
      <QueryView query={query}>
        {detail => (
          <>
            <SaleSummaryCard sale={{...detail.sale, hasReturn: detail.creditNotes.length > 0}} />
            <SaleLinesCard detail={detail} />
            <SalePaymentsCard detail={detail} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
