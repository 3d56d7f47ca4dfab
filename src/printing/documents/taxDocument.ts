import {getDhakaDate, getDhakaTime, sumBy, type SaleLine, type SellerSnapshot} from '@torit/domain';
import type {DocumentNumbers} from './documentRecord';
import {
  buildOptionalField,
  describeProduct,
  describeSerials,
  type DocumentField,
  type DocumentLocale,
} from './documentText';

export interface TaxDocumentLine extends Pick<
  SaleLine,
  'qty' | 'totalMinor' | 'vatRatePct' | 'vatMinor'
> {
  description: string;
  /** Serials and the warranty expiry. */
  details: string[];
  unitName: string;
  /** The quantity and its price with VAT, as a slip shows them. */
  priceRow: DocumentField;
}

export interface TaxDocumentSection {
  title: string;
  amountRows: DocumentField[];
  paragraphs: string[];
}

/** A receipt or credit note in one language. The slip and the A4 page are both built from it. */
export interface TaxDocument {
  title: string;
  formName: string;
  ruleReference: string | null;
  seller: SellerSnapshot;
  /** Void, Provisional and Duplicate. */
  marks: string[];
  /** The number, date, time and author. */
  issueFields: DocumentField[];
  /** A value is empty where the A4 form has a blank to fill in. */
  buyerFields: DocumentField[];
  lines: TaxDocumentLine[];
  /** The subtotal, the discount and the VAT by rate. */
  summaryRows: DocumentField[];
  totalMinor: number;
  vatMinor: number;
  sections: TaxDocumentSection[];
}

export function buildMarks(
  {finalNo}: DocumentNumbers,
  isDuplicate: boolean,
  {t}: DocumentLocale,
): string[] {
  return [
    ...(finalNo === null ? [t('documents.provisionalMark')] : []),
    ...(isDuplicate ? [t('documents.duplicateMark')] : []),
  ];
}

/** A final document also names its provisional number, which the customer's first slip shows. */
export function buildIssueFields(
  numberLabel: string,
  {finalNo, provisionalNo}: DocumentNumbers,
  {createdAt, seller}: {createdAt: string; seller: SellerSnapshot},
  {t, formatNumericDate, formatDigits}: DocumentLocale,
): DocumentField[] {
  return [
    {label: numberLabel, value: finalNo ?? provisionalNo},
    ...buildOptionalField(t('documents.provisionalNo'), finalNo && provisionalNo),
    {label: t('documents.issueDate'), value: formatNumericDate(getDhakaDate(createdAt))},
    {label: t('documents.issueTime'), value: formatDigits(getDhakaTime(createdAt))},
    {label: t('documents.cashier'), value: seller.staffName},
  ];
}

export function describeLine(
  line: SaleLine,
  locale: DocumentLocale,
): Omit<TaxDocumentLine, 'priceRow'> {
  const {t} = locale;
  const {qty, totalMinor, vatRatePct, vatMinor} = line;
  const productDescription = describeProduct(line, locale);
  return {
    qty,
    totalMinor,
    vatRatePct,
    vatMinor,
    description: line.isUsed ? `${productDescription} (${t('labels.used')})` : productDescription,
    details: describeSerials(line, locale),
    unitName:
      line.sellUnit === 'pack'
        ? t('common.packOf', {packSize: line.piecesPerUnit})
        : t('labels.sellUnit.piece'),
  };
}

export function formatQuantity({sellUnit, qty}: SaleLine, {t}: DocumentLocale): string {
  return t(`common.${sellUnit}Count`, {count: qty});
}

/** Returns one row per rate, from the highest. */
export function buildVatRows(
  lines: SaleLine[],
  {t, formatPercent, formatAmount}: DocumentLocale,
): DocumentField[] {
  const rates = [...new Set(lines.map(line => line.vatRatePct))].sort(
    (left, right) => right - left,
  );
  return rates.map(ratePct => ({
    label: t('documents.includedVat', {rate: formatPercent(ratePct)}),
    value: formatAmount(sumBy(lines, line => (line.vatRatePct === ratePct ? line.vatMinor : 0))),
  }));
}
