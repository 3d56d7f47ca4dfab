import {joinDetails} from '../../i18n/joinDetails';
import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK, type SlipBlock} from '../slip/slip';
import {buildVatIdentityFields, type DocumentField, type DocumentLocale} from './documentText';
import {buildFieldBlocks, buildFooterBlocks, buildShopBlocks, createRowBlock} from './slipBlocks';
import type {TaxDocument, TaxDocumentSection} from './taxDocument';

function buildRowBlocks(fields: DocumentField[]): SlipBlock[] {
  return fields.map(field => createRowBlock(field));
}

function buildLineBlocks(
  {lines, formName}: TaxDocument,
  {t, formatPercent, formatAmount}: DocumentLocale,
): SlipBlock[] {
  return lines.flatMap(line => {
    const vatText = t('documents.lineVat', {
      rate: formatPercent(line.vatRatePct),
      amount: formatAmount(line.vatMinor),
    });
    // The summary directly below an only line states the same rate and amount.
    const showsVat = formName !== null && lines.length > 1 && line.totalMinor > 0;
    return [
      createTextBlock(line.description, 'strong'),
      ...line.details.map(detail => createTextBlock(detail)),
      createRowBlock(line.priceRow),
      ...(showsVat ? [createTextBlock(vatText)] : []),
    ];
  });
}

function buildSectionBlocks({
  title,
  isTitleOmittedOnSlip,
  amountRows,
  paragraphs,
}: TaxDocumentSection): SlipBlock[] {
  return [
    DIVIDER_BLOCK,
    ...(isTitleOmittedOnSlip ? [] : [createTextBlock(title, 'strong')]),
    ...buildRowBlocks(amountRows),
    ...paragraphs.map(paragraph => createTextBlock(paragraph)),
  ];
}

export function buildTaxSlip(document: TaxDocument, locale: DocumentLocale): SlipBlock[] {
  const {t, formatMoney, formatNumericDateTime} = locale;
  const {seller} = document;
  return [
    ...buildShopBlocks(seller, locale),
    ...buildVatIdentityFields(seller, t('documents.bin'), locale).map(({label, value}) =>
      createCenteredBlock(`${label} ${value}`),
    ),
    createCenteredBlock(joinDetails(document.title, document.formName), 'strong'),
    ...document.marks.map((text): SlipBlock => ({type: 'mark', text})),
    DIVIDER_BLOCK,
    ...buildRowBlocks([
      ...document.numberFields,
      {label: t('documents.issueDateTime'), value: formatNumericDateTime(document.issuedAt)},
      {label: t('documents.cashier'), value: seller.staffName},
      ...document.referenceFields,
    ]),
    ...buildFieldBlocks(document.buyerFields),
    DIVIDER_BLOCK,
    ...buildLineBlocks(document, locale),
    DIVIDER_BLOCK,
    ...buildRowBlocks(document.summaryRows),
    createRowBlock({label: t('documents.total'), value: formatMoney(document.totalMinor)}, 'title'),
    ...document.rowsAfterTotal.map(field => createRowBlock(field, 'strong')),
    ...document.sections.flatMap(buildSectionBlocks),
    ...buildFooterBlocks(seller),
  ];
}
