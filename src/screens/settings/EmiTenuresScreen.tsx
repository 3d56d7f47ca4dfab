import type {EmiTenure} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, ListCard, Notice, QueryView, Screen} from '../../components';
import {useListEmiTenuresQuery} from '../../features/shopApi';
import {useFormatters} from '../../hooks/useFormatters';
import {TenureSheet} from './components/TenureSheet';

export function EmiTenuresScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatPercent} = useFormatters();
  const tenuresQuery = useListEmiTenuresQuery();
  const [openSheet, setOpenSheet] = useState<{tenure: EmiTenure | null} | null>(null);

  return (
    <Screen
      title={t('settings.tenures.title')}
      footer={
        <Button
          icon="add"
          label={t('settings.tenures.add')}
          onPress={() => setOpenSheet({tenure: null})}
        />
      }>
      <QueryView query={tenuresQuery}>
        {tenures =>
          tenures.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={t('settings.tenures.emptyTitle')}
              message={t('settings.tenures.emptyMessage')}
            />
          ) : (
            <>
              {tenures.map(tenure => (
                <ListCard
                  key={tenure.id}
                  icon="calendar-outline"
                  title={t('common.monthCount', {count: tenure.months})}
                  subtitle={t('settings.tenures.markupRate', {
                    rate: formatPercent(tenure.markupPct),
                  })}
                  onPress={() => setOpenSheet({tenure})}
                />
              ))}
              <Notice tone="neutral" message={t('settings.tenures.existingPlansHint')} />
            </>
          )
        }
      </QueryView>
      {openSheet && (
        <TenureSheet
          tenure={openSheet.tenure}
          existingTenures={tenuresQuery.data ?? []}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
