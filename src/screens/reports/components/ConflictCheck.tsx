import {getMonthRange} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Notice, QueryView} from '../../../components';
import {HintedListCard} from '../../../components/HintedListCard';
import {useListMonthConflictsQuery} from '../../../features/reportApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

export function ConflictCheck({month}: {month: string}): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatPrice} = useFormatters();
  const navigation = useRootNavigation();
  const conflictsQuery = useListMonthConflictsQuery(getMonthRange(month));
  return (
    <QueryView query={conflictsQuery}>
      {sales =>
        sales.length === 0 ? (
          <Notice tone="success" message={t('reports.nbr.noConflicts')} />
        ) : (
          <HintedListCard
            title={t('reports.nbr.conflicts', {count: sales.length})}
            hint={t('reports.nbr.conflictsHint')}>
            {sales.map(sale => (
              <ListRow
                key={sale.id}
                icon="warning-outline"
                iconTone="warning"
                title={sale.provisionalNo}
                subtitle={`${formatDate(sale.saleDate)} · ${formatPrice(sale.totalMinor)}`}
                onPress={() => navigation.navigate('SaleDetail', {saleId: sale.id})}
              />
            ))}
          </HintedListCard>
        )
      }
    </QueryView>
  );
}
