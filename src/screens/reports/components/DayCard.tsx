import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Divider, Icon, ListRow, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {DailyTotals} from '../../../reports/salesTotals';
import {TotalsStatistics} from './TotalsStatistics';

export function DayCard({day, onPress}: {day: DailyTotals; onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatDateWithWeekday, formatPrice} = useFormatters();
  return (
    <Card isList>
      <ListRow
        title={formatDateWithWeekday(day.date)}
        subtitle={t('reports.saleCount', {count: day.saleCount})}
        trailing={
          <Row gap="xs">
            <AppText size="heading" isBold>
              {formatPrice(day.grossMinor)}
            </AppText>
            <Icon name="chevron-forward" size={20} />
          </Row>
        }
        onPress={onPress}
      />
      <Divider />
      <TotalsStatistics totals={day} areReturnsShown={day.returnedMinor > 0} />
    </Card>
  );
}
