import {createCell, type A4Page, type A4Section} from '../a4/a4Page';
import {
  buildOptionalField,
  buildVatIdentityFields,
  formatBranchAddress,
  type DocumentLocale,
} from './documentText';
import {buildMushakTable} from './mushakTable';
import {
  buildBuyerAndIssueSection,
  buildClosingSection,
  buildDetailSection,
  buildMarkSection,
  buildSummarySection,
  createFieldsCell,
  createSigningCell,
  createSpacerCell,
} from './pageSections';
import type {TaxDocument} from './taxDocument';

function buildHeading(
  {title, formName, ruleReference}: TaxDocument,
  {t}: DocumentLocale,
): A4Section {
  return {
    rows: [
      [
        createSpacerCell(14),
        createCell(t('documents.form.government'), {
          widthPct: 72,
          alignment: 'center',
          fontSizePoints: 11,
          isBold: true,
        }),
        createCell(formName ?? '', {
          widthPct: 14,
          alignment: 'center',
          isBold: true,
          hasBorder: true,
        }),
      ],
      [createCell(t('documents.form.revenueBoard'), {alignment: 'center', fontSizePoints: 10})],
      [createCell(title, {alignment: 'center', fontSizePoints: 15, isBold: true})],
      [createCell(ruleReference ?? '', {alignment: 'center', fontSizePoints: 8})],
    ],
  };
}

function buildSellerSection({seller}: TaxDocument, locale: DocumentLocale): A4Section {
  const {t, formatDigits} = locale;
  const fields = [
    ...buildVatIdentityFields(seller, t('documents.form.sellerBin'), locale),
    {label: t('documents.form.sellerAddress'), value: formatBranchAddress(seller)},
    ...buildOptionalField(t('documents.phone'), formatDigits(seller.branchPhone ?? '')),
  ];
  const nameField = {label: t('documents.form.sellerName'), value: seller.businessName};
  return {
    rows: [
      [createFieldsCell([nameField], {alignment: 'center', fontSizePoints: 10, isBold: true})],
      [createFieldsCell(fields, {alignment: 'center'})],
    ],
  };
}

function buildSignatureSection(document: TaxDocument, {t}: DocumentLocale): A4Section {
  const fields = [
    {label: t('documents.form.authorisedPerson'), value: document.seller.staffName},
    {label: t('documents.form.designation'), value: ''},
  ];
  return buildClosingSection(document, [
    [createFieldsCell(fields)],
    [t('documents.form.signature'), t('documents.form.seal')].map(createSigningCell),
    [createCell(t('documents.form.footnote'), {fontSizePoints: 7.5})],
  ]);
}

export function buildMushakPage(document: TaxDocument, locale: DocumentLocale): A4Page {
  const buyerFields = [
    ...document.buyerFields,
    {label: locale.t('documents.form.destination'), value: ''},
    {label: locale.t('documents.form.vehicle'), value: ''},
  ];
  return [
    buildHeading(document, locale),
    ...document.marks.map(buildMarkSection),
    buildSellerSection(document, locale),
    buildBuyerAndIssueSection(document, buyerFields, locale),
    buildMushakTable(document, locale),
    buildSummarySection(document, locale),
    ...document.sections.map(buildDetailSection),
    buildSignatureSection(document, locale),
  ];
}
