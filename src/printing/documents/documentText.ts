import {
  formatAmount,
  getDhakaDate,
  getDhakaTime,
  getSaleNumber,
  hasImeiFormat,
  isVatRegistered,
  omitIfContained,
  type Language,
  type Sale,
  type SaleLine,
  type SellerSnapshot,
  type VatIdentity,
} from '@torit/domain';
import type {TFunction} from 'i18next';
import {getTranslator} from '../../i18n';
import {FORMATTERS_BY_LANGUAGE, type Formatters} from '../../i18n/formatters';

const BENGALI_SCRIPT_PATTERN = /[\u0980-\u09ff]/;

/** The translator and formatters of the language chosen at print time. */
export interface DocumentLocale extends Formatters {
  t: TFunction;
  /** Without the currency sign. */
  formatAmount(amountMinor: number): string;
  /** Formats `2027-01-07` as `07/01/2027`. */
  formatNumericDate(date: string): string;
  /** Formats a UTC timestamp in Dhaka time, as `07/01/2027 12:00`. */
  formatNumericDateTime(timestamp: string): string;
}

export interface DocumentField {
  label: string;
  value: string;
}

export function createDocumentLocale(language: Language): DocumentLocale {
  const formatters = FORMATTERS_BY_LANGUAGE[language];
  const formatNumericDate = (date: string): string =>
    formatters.formatDigits(date.split('-').reverse().join('/'));
  return {
    ...formatters,
    t: getTranslator(language),
    formatAmount: amountMinor => formatAmount(amountMinor, language),
    formatNumericDate,
    formatNumericDateTime: timestamp =>
      `${formatNumericDate(getDhakaDate(timestamp))} ${formatters.formatDigits(getDhakaTime(timestamp))}`,
  };
}

export function formatField({label, value}: DocumentField): string {
  return `${label}: ${value}`;
}

/** Returns a list to spread: one field, or none if `value` is null or empty. */
export function buildOptionalField(label: string, value: string | null): DocumentField[] {
  return value ? [{label, value}] : [];
}

export function formatBranchAddress(
  seller: Pick<SellerSnapshot, 'branchName' | 'branchAddress'>,
): string {
  return seller.branchAddress || seller.branchName;
}

/** Adds the brand and the variant, unless the name already contains them. */
export function describeProduct(
  product: Pick<SaleLine, 'nameBn' | 'nameEn' | 'brand' | 'variant'>,
  {formatProductName}: DocumentLocale,
): string {
  const name = formatProductName(product);
  // A Bengali name transliterates its brand, so the English name tells whether it has one.
  const brand = omitIfContained(product.brand, `${name} ${product.nameEn}`);
  // The English name can be empty, and a brand before its transliteration would read as a mistake.
  const brandedName = BENGALI_SCRIPT_PATTERN.test(name)
    ? [name, brand && `(${brand})`]
    : [brand, name];
  return [...brandedName, omitIfContained(product.variant, name)].filter(Boolean).join(' ');
}

export function describeSerials(
  {serial, secondarySerial}: Pick<SaleLine, 'serial' | 'secondarySerial'>,
  {t}: DocumentLocale,
): string[] {
  return [serial, secondarySerial]
    .filter(value => value !== null)
    .map(value => `${t(hasImeiFormat(value) ? 'documents.imei' : 'documents.serial')} ${value}`);
}

export function buildBuyerFields(
  {customerName, customerPhone, customerBin, customerAddress, seller}: Sale,
  {t, formatPhone, formatBin}: DocumentLocale,
): DocumentField[] {
  const binField = {
    label: t('documents.buyerBin'),
    value: customerBin ? formatBin(customerBin) : '',
  };
  return [
    {label: t('documents.buyerName'), value: customerName ?? ''},
    ...buildOptionalField(t('documents.buyerPhone'), customerPhone && formatPhone(customerPhone)),
    ...(isVatRegistered(seller) ? [binField] : []),
    {label: t('documents.buyerAddress'), value: customerAddress ?? ''},
  ];
}

export function buildVatIdentityFields(
  {bin, tin}: VatIdentity,
  binLabel: string,
  {t, formatBin, formatDigits}: DocumentLocale,
): DocumentField[] {
  if (bin === null) {
    return [];
  }
  return [
    {label: binLabel, value: formatBin(bin)},
    ...buildOptionalField(t('documents.tin'), tin && formatDigits(tin)),
  ];
}

export function buildSaleNumberField(sale: Sale, {t}: DocumentLocale): DocumentField {
  return {
    label: t(isVatRegistered(sale.seller) ? 'documents.invoiceNo' : 'documents.memo.number'),
    value: getSaleNumber(sale),
  };
}
