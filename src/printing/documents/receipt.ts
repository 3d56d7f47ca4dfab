import {
  calculateChange,
  calculatePercentage,
  isVatRegistered,
  sumBy,
  type CreditSource,
  type SaleLine,
} from '@torit/domain';
import {getDocumentNumbers, type CopyState, type ReceiptRecord} from './documentRecord';
import {
  buildBuyerFields,
  buildOptionalField,
  buildSaleNumberField,
  type DocumentField,
  type DocumentLocale,
} from './documentText';
import {buildReceiptLine, calculateLineReduction} from './receiptLine';
import {
  buildMarks,
  buildNumberFields,
  buildVatRows,
  type TaxDocument,
  type TaxDocumentSection,
} from './taxDocument';

/** Maps each distinct warranty text to the reference, such as `[1]`, by which lines cite it. */
function numberWarrantyTerms(lines: SaleLine[], locale: DocumentLocale): Map<string, string> {
  const distinctTexts = [...new Set(lines.map(line => line.warrantyTermsText))].filter(Boolean);
  return new Map(distinctTexts.map((text, index) => [text, `[${locale.formatDigits(index + 1)}]`]));
}

function buildDiscountRows(
  {sale}: ReceiptRecord,
  {t, formatAmount}: DocumentLocale,
): DocumentField[] {
  if (sale.discountMinor === 0) {
    return [];
  }
  return [
    {label: t('documents.subtotal'), value: formatAmount(sale.subtotalMinor)},
    {label: t('documents.discount'), value: formatAmount(-sale.discountMinor)},
  ];
}

/** The saving is the discount plus the reductions from the list prices that the lines show. */
function buildSavingRows(
  {sale, lines}: ReceiptRecord,
  {t, formatMoney}: DocumentLocale,
): DocumentField[] {
  const savedMinor = sale.discountMinor + sumBy(lines, calculateLineReduction);
  return savedMinor > 0 ? [{label: t('documents.saved'), value: formatMoney(savedMinor)}] : [];
}

function describeCredit(
  {sourceType, product, identifier}: CreditSource,
  locale: DocumentLocale,
): string {
  const description = [product && locale.formatModelName(product), identifier]
    .filter(Boolean)
    .join(', ');
  return locale.t(`documents.creditSource.${sourceType}`, {description});
}

function buildPaymentSection(
  {sale, payments, instalments, credits}: ReceiptRecord,
  locale: DocumentLocale,
): TaxDocumentSection | null {
  const {t, formatAmount, formatNumericDate} = locale;
  if (payments.length === 0) {
    return null;
  }
  const dueDate = instalments.at(0)?.dueDate;
  const amountRows: DocumentField[] = payments.map(({method, trxId, amountMinor}) => {
    const methodName =
      method === 'due' && dueDate
        ? t('emi.dueBy', {date: formatNumericDate(dueDate)})
        : t(`labels.paymentMethod.${method}`);
    return {
      label: trxId ? `${methodName} ${trxId}` : methodName,
      value: formatAmount(amountMinor),
    };
  });
  if (sale.cashTenderedMinor !== null) {
    const changeMinor = calculateChange(payments, sale.cashTenderedMinor);
    amountRows.push(
      {label: t('documents.cashTendered'), value: formatAmount(sale.cashTenderedMinor)},
      {label: t('documents.change'), value: formatAmount(changeMinor)},
    );
  }
  const payoutMinor = sumBy(credits, ({payout}) => -(payout?.amountMinor ?? 0));
  if (payoutMinor > 0) {
    amountRows.push({label: t('documents.creditPayout'), value: formatAmount(payoutMinor)});
  }
  const paragraphs = credits.map(({source}) => describeCredit(source, locale));
  return {title: t('documents.payment'), isTitleOmittedOnSlip: true, amountRows, paragraphs};
}

function buildEmiSection(
  {sale, emiPlan, instalments}: ReceiptRecord,
  locale: DocumentLocale,
): TaxDocumentSection | null {
  if (emiPlan?.planType !== 'emi') {
    return null;
  }
  const {t, formatAmount, formatDigits, formatNumericDate, formatPercent} = locale;
  const markupMinor = calculatePercentage(sale.totalMinor - emiPlan.downMinor, emiPlan.markupPct);
  return {
    title: t('documents.emiSchedule', {duration: t('common.monthCount', {count: emiPlan.months})}),
    amountRows: [
      {label: t('documents.downPayment'), value: formatAmount(emiPlan.downMinor)},
      {
        label: t('documents.markup', {rate: formatPercent(emiPlan.markupPct)}),
        value: formatAmount(markupMinor),
      },
      ...instalments.map(({instalmentIndex, dueDate, amountMinor}) => ({
        label: `${formatDigits(instalmentIndex + 1)}) ${dueDate ? formatNumericDate(dueDate) : ''}`,
        value: formatAmount(amountMinor),
      })),
      {
        label: t('documents.instalmentTotal'),
        value: formatAmount(sumBy(instalments, instalment => instalment.amountMinor)),
      },
    ],
    paragraphs: emiPlan.isCancelled ? [t('documents.emiCancelled')] : [],
  };
}

function buildWarrantySection(
  referencesByText: Map<string, string>,
  {t}: DocumentLocale,
): TaxDocumentSection | null {
  const paragraphs = [...referencesByText].map(([text, reference]) => `${reference} ${text}`);
  return paragraphs.length > 0
    ? {title: t('documents.warrantyTerms'), amountRows: [], paragraphs}
    : null;
}

/** Builds the Mushak 6.3 tax invoice or the cash memo from the sale's own snapshot. */
export function buildReceipt(
  record: ReceiptRecord,
  copyState: CopyState,
  locale: DocumentLocale,
): TaxDocument {
  const {t} = locale;
  const {sale, lines} = record;
  const numbers = getDocumentNumbers(record);
  const referencesByText = numberWarrantyTerms(lines, locale);
  const isMushak = isVatRegistered(sale.seller);
  return {
    title: t(isMushak ? 'documents.invoiceTitle' : 'documents.memo.title'),
    formName: isMushak ? t('documents.invoiceForm') : null,
    ruleReference: isMushak ? t('documents.invoiceRule') : null,
    seller: sale.seller,
    marks: [
      ...(sale.voided ? [t('documents.voidMark')] : []),
      ...buildMarks(numbers, copyState, locale),
    ],
    numberFields: buildNumberFields(
      buildSaleNumberField(sale, locale).label,
      numbers,
      copyState,
      locale,
    ),
    issuedAt: sale.createdAt,
    referenceFields: buildOptionalField(t('documents.voidReason'), sale.voidReason),
    buyerFields: buildBuyerFields(sale, locale),
    lines: lines.map(line =>
      buildReceiptLine(line, referencesByText.get(line.warrantyTermsText), locale),
    ),
    summaryRows: [
      ...buildDiscountRows(record, locale),
      ...(isMushak ? buildVatRows(lines, locale) : []),
    ],
    totalMinor: sale.totalMinor,
    vatMinor: sale.vatMinor,
    rowsAfterTotal: buildSavingRows(record, locale),
    sections: [
      buildPaymentSection(record, locale),
      buildEmiSection(record, locale),
      buildWarrantySection(referencesByText, locale),
    ].filter(section => section !== null),
  };
}
