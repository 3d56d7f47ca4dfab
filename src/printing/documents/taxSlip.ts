import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK, type SlipBlock} from '../slip/slip';
import {
  formatBranchAddress,
  formatField,
  type DocumentField,
  type DocumentLocale,
} from './documentText';
import type {TaxDocument, TaxDocumentLine, TaxDocumentSection} from './taxDocument';

export function createRowBlock(field: DocumentField): SlipBlock {
  return {type: 'row', ...field, style: 'body'};
}

/** Omits the fields that have no value. */
export function buildFieldBlocks(fields: DocumentField[]): SlipBlock[] {
  return fields.filter(field => field.value).map(field => createTextBlock(formatField(field)));
}

function buildLineBlocks(
  line: TaxDocumentLine,
  {t, formatPercent, formatAmount}: DocumentLocale,
): SlipBlock[] {
  return [
    createTextBlock(line.description, 'strong'),
    ...line.details.map(detail => createTextBlock(detail)),
    createRowBlock(line.priceRow),
    createTextBlock(
      t('documents.lineVat', {
        rate: formatPercent(line.vatRatePct),
        amount: formatAmount(line.vatMinor),
      }),
    ),
  ];
}

function buildSectionBlocks({title, amountRows, paragraphs}: TaxDocumentSection): SlipBlock[] {
  return [
    DIVIDER_BLOCK,
    createTextBlock(title, 'strong'),
    ...amountRows.map(createRowBlock),
    ...paragraphs.map(paragraph => createTextBlock(paragraph)),
  ];
}

export function buildTaxSlip(document: TaxDocument, locale: DocumentLocale): SlipBlock[] {
  const {t, formatBin, formatDigits, formatMoney} = locale;
  const {seller} = document;
  return [
    createCenteredBlock(seller.businessName, 'title'),
    createCenteredBlock(formatBranchAddress(seller)),
    createCenteredBlock(`${t('documents.bin')} ${formatBin(seller.bin)}`),
    createCenteredBlock(`${t('documents.tin')} ${formatDigits(seller.tin)}`),
    createCenteredBlock(`${document.title} · ${document.formName}`, 'strong'),
    ...document.marks.map((text): SlipBlock => ({type: 'mark', text})),
    DIVIDER_BLOCK,
    ...document.issueFields.map(createRowBlock),
    ...buildFieldBlocks(document.buyerFields),
    DIVIDER_BLOCK,
    ...document.lines.flatMap(line => buildLineBlocks(line, locale)),
    DIVIDER_BLOCK,
    ...document.summaryRows.map(createRowBlock),
    {
      type: 'row',
      label: t('documents.total'),
      value: formatMoney(document.totalMinor),
      style: 'title',
    },
    ...document.sections.flatMap(buildSectionBlocks),
  ];
}
