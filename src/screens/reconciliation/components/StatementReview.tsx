import {sumBy, summarizeStatementRows, type StatementField, type StatementRow} from '@torit/domain';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  ChipGroup,
  Column,
  DetailRow,
  Field,
  Notice,
  Skeleton,
  SwitchRow,
} from '../../../components';
import {TableErrorRow, TableSource, type TableChoice} from '../../../components/tableFiles';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';
import {formatDateRange} from '../formatDateRange';
import type {StatementChoice} from '../useStatementChoice';

/** A wrongly chosen status column can have another value in every row. */
const MAX_STATUS_SWITCH_COUNT = 20;

interface StatementReviewProps {
  choice: TableChoice<StatementField>;
  statementChoice: StatementChoice;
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

/** Shows nothing unless the owner has to choose the order. */
function DateOrderChips({
  statementChoice: {dateOrderOptions, chosenDateOrder, setChosenDateOrder},
}: Pick<StatementReviewProps, 'statementChoice'>): ReactNode {
  const {t} = useTranslation();
  return (
    dateOrderOptions.length > 0 && (
      <Field label={t('reconciliation.review.dateOrder')}>
        <ChipGroup
          label={t('reconciliation.review.dateOrder')}
          options={dateOrderOptions.map(value => ({
            value,
            label: t(`reconciliation.dateOrders.${value}`),
          }))}
          value={chosenDateOrder}
          onChange={setChosenDateOrder}
        />
      </Field>
    )
  );
}

/** What a file contains and every row that an upload would omit. */
export function StatementReview({choice, statementChoice}: StatementReviewProps): ReactNode {
  const {t} = useTranslation();
  const {statement, acceptedStatuses, setAcceptedStatuses} = statementChoice;
  if (!statement) {
    return <Skeleton rowCount={1} />;
  }
  const {rows, errors, unknownStatuses} = statement;
  const statuses = [...acceptedStatuses, ...unknownStatuses]
    .sort()
    .slice(0, MAX_STATUS_SWITCH_COUNT);

  function setStatusAccepted(status: string, isAccepted: boolean): void {
    const otherStatuses = acceptedStatuses.filter(otherStatus => otherStatus !== status);
    setAcceptedStatuses(isAccepted ? [...otherStatuses, status] : otherStatuses);
  }

  const header = (
    <Column gap="sm">
      <DateOrderChips statementChoice={statementChoice} />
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
