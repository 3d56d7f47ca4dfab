import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface AmountComparisonProps {
  recordedMinor: number;
  statementMinor: number;
}

/** Two badges for a `ListRow`. */
export function AmountComparison({
  recordedMinor,
  statementMinor,
}: AmountComparisonProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <>
      <Badge
        tone="neutral"
        label={t('reconciliation.recordedAmount', {amount: formatMoney(recordedMinor)})}
      />
      <Badge
        tone="warning"
        label={t('reconciliation.statementAmount', {amount: formatMoney(statementMinor)})}
      />
    </>
  );
}
