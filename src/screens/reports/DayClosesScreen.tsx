import {getMonthRange} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, MonthSelector, QueryView, Screen} from '../../components';
import {useListCloseResultsQuery} from '../../features/drawerApi';
import type {RootScreenProps} from '../../navigation/types';
import {BranchSelector} from './components/BranchSelector';
import {DayCloseCard} from './components/DayCloseCard';

export function DayClosesScreen({route}: RootScreenProps<'DayCloses'>): ReactNode {
  const {t} = useTranslation();
  const [month, setMonth] = useState(route.params.month);
  const [branchId, setBranchId] = useState(route.params.branchId);
  const resultsQuery = useListCloseResultsQuery({branchId, ...getMonthRange(month)});

  return (
    <Screen
      title={t('drawer.closes')}
      toolbar={<MonthSelector month={month} onChange={setMonth} />}>
      <BranchSelector branchId={branchId} onChange={setBranchId} />
      <QueryView query={{...resultsQuery, data: resultsQuery.currentData}}>
        {results =>
          results.length === 0 ? (
            <EmptyState
              icon="cash-outline"
              title={t('drawer.noCloses')}
              message={t('drawer.noClosesMessage')}
            />
          ) : (
            results.map(result => (
              <DayCloseCard
                key={result.close.id}
                result={result}
                isBranchShown={branchId === null}
              />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
