import type {StatementSummary} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, IconButton, ListCard} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatDateRange} from '../formatDateRange';

interface StatementCardProps {
  statement: StatementSummary;
  onDelete(): void;
}

export function StatementCard({statement, onDelete}: StatementCardProps): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {fileName, rowCount, totalMinor} = statement;
  return (
    <ListCard
      title={fileName}
      subtitle={formatDateRange(formatters, statement)}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('reconciliation.deletion.label', {fileName})}
          onPress={onDelete}
        />
      }>
      <AppText size="small">
        {t('reconciliation.transactionCount', {count: rowCount})} ·{' '}
        {formatters.formatMoney(totalMinor)}
      </AppText>
    </ListCard>
  );
}
