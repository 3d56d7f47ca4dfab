import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Divider, ListRow} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {DailyTotals} from '../../../reports/salesTotals';
import {TotalsStatistics} from './TotalsStatistics';

export function DayCard({day}: {day: DailyTotals}): ReactNode {
  const {t} = useTranslation();
  const {formatDateWithWeekday, formatMoney} = useFormatters();
  return (
    <Card isList>
      <ListRow
        title={formatDateWithWeekday(day.date)}
        subtitle={t('reports.saleCount', {count: day.saleCount})}
        trailing={
          <AppText size="heading" isBold>
            {formatMoney(day.grossMinor)}
          </AppText>
        }
      />
      <Divider />
      <TotalsStatistics totals={day} areReturnsShown={day.returnedMinor > 0} />
    </Card>
  );
}
