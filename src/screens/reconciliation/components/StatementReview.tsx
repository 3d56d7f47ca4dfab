import {
  sumBy,
  summarizeStatementRows,
  type ParsedStatement,
  type StatementField,
  type StatementRow,
} from '@torit/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Column, DetailRow, Notice, SwitchRow} from '../../../components';
import {TableErrorRow, TableSource, type TableChoice} from '../../../components/tableFiles';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';
import {formatDateRange} from '../formatDateRange';

/** A wrongly chosen status column can have another value in every row. */
const MAX_STATUS_SWITCH_COUNT = 20;

interface StatementReviewProps {
  statement: ParsedStatement;
  choice: TableChoice<StatementField>;
  /** The unknown status values that the owner counts as success. */
  acceptedStatuses: string[];
  onChangeStatuses(acceptedStatuses: string[]): void;
}

function RowSummary({rows}: {rows: StatementRow[]}): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const summary = useMemo(() => summarizeStatementRows(rows), [rows]);
  const incomingMinor = useMemo(() => sumBy(rows, row => Math.max(row.amountMinor, 0)), [rows]);
  const outgoingMinor = incomingMinor - summary.totalMinor;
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
        label={t('reconciliation.review.moneyIn')}
        value={formatters.formatMoney(incomingMinor)}
      />
      {outgoingMinor > 0 && (
        <DetailRow
          label={t('reconciliation.review.moneyOut')}
          value={formatters.formatMoney(outgoingMinor)}
        />
      )}
    </>
  );
}

/** What a file contains and every row that an upload would omit. */
export function StatementReview({
  statement: {rows, errors, unknownStatuses},
  choice,
  acceptedStatuses,
  onChangeStatuses,
}: StatementReviewProps): ReactNode {
  const {t} = useTranslation();
  const statuses = [...acceptedStatuses, ...unknownStatuses]
    .sort()
    .slice(0, MAX_STATUS_SWITCH_COUNT);

  function setStatusAccepted(status: string, isAccepted: boolean): void {
    const otherStatuses = acceptedStatuses.filter(otherStatus => otherStatus !== status);
    onChangeStatuses(isAccepted ? [...otherStatuses, status] : otherStatuses);
  }

  const header = (
    <Column gap="sm">
      {rows.length > 0 && <RowSummary rows={rows} />}
      <DetailRow
        label={t('reconciliation.review.statusColumn')}
        value={choice.table.mapping.status ?? t('reconciliation.review.noStatusColumn')}
      />
      {statuses.map(status => (
        <SwitchRow
          key={status}
          label={
            status === ''
              ? t('reconciliation.review.countEmptyStatus')
              : t('reconciliation.review.countStatus', {status})
          }
          value={acceptedStatuses.includes(status)}
          onChange={isAccepted => setStatusAccepted(status, isAccepted)}
        />
      ))}
      <TableSource choice={choice} />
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
      renderItem={({item}) => <TableErrorRow error={item} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.md}});
