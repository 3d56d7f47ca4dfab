import {
  summarizeStatementRows,
  type ColumnMapping,
  type ParsedStatement,
  type StatementRow,
} from '@torit/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Column, DetailRow, Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';
import {formatDateRange} from '../formatDateRange';
import {StatementErrorRow} from './StatementErrorRow';

interface StatementReviewProps extends ParsedStatement {
  /** The columns that were read; null if the file has no usable header. */
  mapping: ColumnMapping | null;
  onChangeColumns(): void;
}

function RowSummary({rows}: {rows: StatementRow[]}): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const summary = useMemo(() => summarizeStatementRows(rows), [rows]);
  return (
    <>
      <DetailRow
        label={t('reconciliation.review.transactions')}
        value={formatters.formatNumber(summary.rowCount)}
      />
      <DetailRow
        label={t('reconciliation.review.dates')}
        value={formatDateRange(formatters, summary)}
      />
      <DetailRow
        label={t('reconciliation.review.total')}
        value={formatters.formatMoney(summary.totalMinor)}
      />
    </>
  );
}

/** What a file contains and every line that an upload would omit. */
export function StatementReview({
  rows,
  errors,
  mapping,
  onChangeColumns,
}: StatementReviewProps): ReactNode {
  const {t} = useTranslation();
  const columnNames = mapping && Object.values(mapping).filter(Boolean).join(', ');
  const header = (
    <Column gap="sm">
      {rows.length > 0 && <RowSummary rows={rows} />}
      {columnNames !== null && (
        <Notice
          tone="neutral"
          message={t('reconciliation.review.columns', {columnNames})}
          action={{label: t('reconciliation.review.changeColumns'), onPress: onChangeColumns}}
        />
      )}
      {rows.length > 0 && errors.length > 0 && (
        <Notice
          tone="warning"
          message={t('reconciliation.review.errorCount', {count: errors.length})}
        />
      )}
    </Column>
  );
  return (
    <FlatList
      data={errors}
      renderItem={({item}) => <StatementErrorRow error={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.md}});
