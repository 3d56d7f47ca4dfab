import type {SaleLine} from '@torit/domain';
import type {DocumentField, DocumentLocale} from './documentText';
import {describeLine, formatQuantity, type TaxDocumentLine} from './taxDocument';

function describeWarranty(
  {warrantyUntil, isUsed}: SaleLine,
  termsReference: string | undefined,
  {t, formatNumericDate}: DocumentLocale,
): string[] {
  const expiry =
    warrantyUntil && t('documents.warrantyUntil', {date: formatNumericDate(warrantyUntil)});
  if (termsReference) {
    return [`${expiry ?? t('documents.warrantyTerms')} ${termsReference}`];
  }
  if (expiry) {
    return [expiry];
  }
  // The buyer of a used unit could otherwise assume the warranty of a new one.
  return isUsed ? [t('documents.noWarranty')] : [];
}

/** Returns how far the line is below its list value, before the sale's discount. */
export function calculateLineReduction({listPriceMinor, unitPriceMinor, qty}: SaleLine): number {
  return Math.max(listPriceMinor - unitPriceMinor, 0) * qty;
}

function describeListPrice(line: SaleLine, {t, formatAmount}: DocumentLocale): string[] {
  return calculateLineReduction(line) > 0
    ? [t('documents.listPrice', {amount: formatAmount(line.listPriceMinor)})]
    : [];
}

function buildPriceRow(line: SaleLine, locale: DocumentLocale): DocumentField {
  const {t, formatAmount} = locale;
  const quantity = formatQuantity(line, locale);
  if (line.unitPriceMinor === 0) {
    return {label: quantity, value: t('documents.free')};
  }
  return {
    label: `${quantity} × ${formatAmount(line.unitPriceMinor)}`,
    value: formatAmount(line.totalMinor + line.discountMinor),
  };
}

/** `termsReference` is the mark, such as `[1]`, of the line's warranty terms. */
export function buildReceiptLine(
  line: SaleLine,
  termsReference: string | undefined,
  locale: DocumentLocale,
): TaxDocumentLine {
  const description = describeLine(line, locale);
  return {
    ...description,
    details: [
      ...description.details,
      ...describeWarranty(line, termsReference, locale),
      ...describeListPrice(line, locale),
    ],
    priceRow: buildPriceRow(line, locale),
  };
}
