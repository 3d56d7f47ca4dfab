import {sumBy, type SaleLine, type SellerSnapshot} from '@torit/domain';
import type {CopyState, DocumentNumbers} from './documentRecord';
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
  /** Serials, the warranty expiry and the list price. */
  details: string[];
  unitName: string;
  isFree: boolean;
  /** The price of one unit in `priceRow`. */
  unitPriceMinor: number;
  /** The quantity and its price with VAT, as a slip shows them. */
  priceRow: DocumentField;
}

export interface TaxDocumentSection {
  title: string;
  /** Saves a line of paper where the rows explain themselves. */
  isTitleOmittedOnSlip?: boolean;
  amountRows: DocumentField[];
  paragraphs: string[];
}

/** A receipt or credit note in one language. The slip and the A4 page are both built from it. */
export interface TaxDocument {
  title: string;
  /** Null for a cash memo or return note, which is no Mushak form and shows no VAT. */
  formName: string | null;
  ruleReference: string | null;
  seller: SellerSnapshot;
  /** Void, Provisional and Duplicate. */
  marks: string[];
  /** The current number, and the provisional one where it is printed too. */
  numberFields: DocumentField[];
  issuedAt: string;
  /** Printed after the cashier: the original invoice, or the reason for a void. */
  referenceFields: DocumentField[];
  /** A value is empty where the A4 form has a blank to fill in. */
  buyerFields: DocumentField[];
  lines: TaxDocumentLine[];
  /** The subtotal, the discount and the VAT by rate. */
  summaryRows: DocumentField[];
  totalMinor: number;
  vatMinor: number;
  /** Emphasized below the total, such as the amount saved. */
  rowsAfterTotal: DocumentField[];
  sections: TaxDocumentSection[];
}

export function buildMarks(
  {finalNo}: DocumentNumbers,
  {isDuplicate}: CopyState,
  {t}: DocumentLocale,
): string[] {
  return [
    ...(finalNo === null ? [t('documents.provisionalMark')] : []),
    ...(isDuplicate ? [t('documents.duplicateMark')] : []),
  ];
}

/** A numbered document also names its provisional number if the customer may know only that one. */
export function buildNumberFields(
  numberLabel: string,
  {finalNo, provisionalNo, wasOnline}: DocumentNumbers,
  {followsProvisionalCopy}: CopyState,
  {t}: DocumentLocale,
): DocumentField[] {
  const showsBoth = finalNo !== null && (!wasOnline || followsProvisionalCopy);
  return [
    {label: numberLabel, value: finalNo ?? provisionalNo},
    ...buildOptionalField(t('documents.provisionalNo'), showsBoth ? provisionalNo : null),
  ];
}

export function describeLine(
  line: SaleLine,
  locale: DocumentLocale,
): Omit<TaxDocumentLine, 'priceRow'> {
  const {t} = locale;
  const {qty, unitPriceMinor, totalMinor, vatRatePct, vatMinor} = line;
  const productDescription = describeProduct(line, locale);
  return {
    qty,
    unitPriceMinor,
    totalMinor,
    vatRatePct,
    vatMinor,
    description: line.isUsed ? `${productDescription} (${t('labels.used')})` : productDescription,
    details: describeSerials(line, locale),
    isFree: line.unitPriceMinor === 0,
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
