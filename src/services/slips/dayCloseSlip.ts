import {requireRow, TENDER_METHODS, type Payment} from '@torit/domain';
import {createSqliteTenantStore} from '../../database/sqliteTenantStore';
import {formatCashDifference, formatConcurrentCloseWarning} from '../../i18n/formatCashDifference';
import type {DocumentLocale} from '../../printing/documents/documentText';
import {createRowBlock} from '../../printing/documents/slipBlocks';
import {
  createCenteredBlock,
  createTextBlock,
  DIVIDER_BLOCK,
  type SlipBlock,
  type SlipTextStyle,
} from '../../printing/slip/slip';
import {calculateWithdrawnCash, listCashByType, type CloseResult} from '../../reports/drawer';
import {sumMoneyFlow} from '../../reports/ledgerTotals';
import {getCloseResult} from '../dayClose.service';
import {getPeriodSales, listCashMovements, type PeriodSales} from '../drawerPeriod.service';
import type {SlipDefinition} from './slipDefinition';

type AmountRow = [label: string, amountMinor: number, style?: SlipTextStyle];

function buildAmountBlocks(rows: AmountRow[], {formatAmount}: DocumentLocale): SlipBlock[] {
  return rows.map(([label, amountMinor, style]) =>
    createRowBlock({label, value: formatAmount(amountMinor)}, style),
  );
}

/** Omits a section that has no `blocks`. */
function buildSection(title: string, blocks: SlipBlock[]): SlipBlock[] {
  return blocks.length > 0 ? [DIVIDER_BLOCK, createTextBlock(title, 'strong'), ...blocks] : [];
}

function buildHeaderBlocks(
  {close, previousClose, isReplaced}: CloseResult,
  staffName: string,
  {t, formatNumericDateTime}: DocumentLocale,
): SlipBlock[] {
  const marks: SlipBlock[] = isReplaced ? [{type: 'mark', text: t('drawer.replaced')}] : [];
  const createTimeBlock = (label: string, timestamp: string): SlipBlock =>
    createRowBlock({label, value: formatNumericDateTime(timestamp)});
  return [
    createCenteredBlock(t('drawer.slip.title'), 'strong'),
    ...marks,
    DIVIDER_BLOCK,
    ...(previousClose
      ? [createTimeBlock(t('drawer.slip.startedAt'), previousClose.createdAt)]
      : []),
    createTimeBlock(t('drawer.slip.closedAt'), close.createdAt),
    createRowBlock({label: t('drawer.slip.closedBy'), value: staffName}),
  ];
}

function buildCashBlocks(result: CloseResult, locale: DocumentLocale): SlipBlock[] {
  const {t} = locale;
  const {countedMinor, retainedMinor, note} = result.close;
  const warning = formatConcurrentCloseWarning(result.unwithdrawnDifferenceMinor, t, locale);
  const countRows: AmountRow[] = [
    [t('drawer.opening'), result.openingMinor],
    ...listCashByType(result).map(({paymentType, amountMinor}): AmountRow => [
      t(`ledger.total.${paymentType}`),
      amountMinor,
    ]),
    [t('drawer.expected'), result.expectedMinor, 'strong'],
    [t('drawer.counted'), countedMinor, 'strong'],
  ];
  const remainderRows: AmountRow[] = [
    [t('drawer.withdrawn'), calculateWithdrawnCash(result.close)],
    [t('drawer.retained'), retainedMinor],
  ];
  return [
    DIVIDER_BLOCK,
    ...buildAmountBlocks(countRows, locale),
    {type: 'mark', text: formatCashDifference(result.differenceMinor, t, locale)},
    ...(warning ? [createTextBlock(warning)] : []),
    ...buildAmountBlocks(remainderRows, locale),
    ...(note ? [createTextBlock(note)] : []),
  ];
}

function buildLateChangeBlocks(
  {close, expectedMinor, lateSaleCount}: CloseResult,
  locale: DocumentLocale,
): SlipBlock[] {
  const {t} = locale;
  const saleBlocks =
    lateSaleCount > 0 ? [createTextBlock(t('drawer.lateSales', {count: lateSaleCount}))] : [];
  if (expectedMinor === close.expectedMinor) {
    return saleBlocks;
  }
  return [
    ...saleBlocks,
    ...buildAmountBlocks(
      [[t('drawer.slip.cashChange'), expectedMinor - close.expectedMinor]],
      locale,
    ),
    createRowBlock({
      label: t('drawer.slip.recordedDifference'),
      value: formatCashDifference(close.countedMinor - close.expectedMinor, t, locale),
    }),
  ];
}

function buildMovementRows(movements: Payment[]): AmountRow[] {
  return movements.map(({note, amountMinor}): AmountRow => [note ?? '', amountMinor]).reverse();
}

function buildOtherMethodRows({ledgerTotals}: CloseResult, {t}: DocumentLocale): AmountRow[] {
  return TENDER_METHODS.filter(method => method !== 'cash').map(method => [
    t(`ledger.net.${method}`),
    sumMoneyFlow(ledgerTotals, {method}).netMinor,
  ]);
}

function buildSalesBlocks(
  {newDueMinor, discountMinor, voids, staffSales}: PeriodSales,
  locale: DocumentLocale,
): SlipBlock[] {
  const {t, formatNumber} = locale;
  const formatLabel = (name: string, saleCount: number): string =>
    `${name} (${formatNumber(saleCount)})`;
  const summaryRows: AmountRow[] = [
    [t('drawer.slip.newDues'), newDueMinor],
    [t('drawer.slip.discounts'), discountMinor],
    [formatLabel(t('ledger.total.void'), voids.saleCount), voids.totalMinor],
  ];
  const staffRows = staffSales.map(({staffName, saleCount, totalMinor}): AmountRow => [
    formatLabel(staffName, saleCount),
    totalMinor,
  ]);
  return [
    DIVIDER_BLOCK,
    ...buildAmountBlocks(summaryRows, locale),
    ...buildSection(t('drawer.slip.staffSales'), buildAmountBlocks(staffRows, locale)),
  ];
}

/** A close with its current figures, and what has changed since it was recorded. */
export const dayCloseSlip: SlipDefinition = {
  screenTitleKey: 'drawer.slip.title',
  allowedRoles: ['cashier'],
  tableNames: ['dayCloses', 'payments', 'sales', 'saleLines', 'staff'],
  async loadContent(orm, closeId) {
    const store = createSqliteTenantStore(orm);
    const close = await requireRow(store, 'dayCloses', closeId);
    const staff = await requireRow(store, 'staff', close.staffId);
    const result = await getCloseResult(orm, close);
    const movements = await listCashMovements(orm, result.period);
    const periodSales = await getPeriodSales(orm, result.period);
    return {
      branchId: close.branchId,
      identifier: close.closeDate,
      labelDate: close.closeDate,
      buildBlocks(locale) {
        const {t} = locale;
        const movementBlocks = buildAmountBlocks(buildMovementRows(movements), locale);
        const methodBlocks = buildAmountBlocks(buildOtherMethodRows(result, locale), locale);
        return [
          ...buildHeaderBlocks(result, staff.name, locale),
          ...buildCashBlocks(result, locale),
          ...buildSection(t('drawer.slip.lateChanges'), buildLateChangeBlocks(result, locale)),
          ...buildSection(t('drawer.movements'), movementBlocks),
          ...buildSection(t('drawer.slip.otherMethods'), methodBlocks),
          ...buildSalesBlocks(periodSales, locale),
        ];
      },
    };
  },
};
