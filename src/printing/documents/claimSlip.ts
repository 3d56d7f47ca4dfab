import {getDhakaDate, getDhakaTime, getSaleNumber} from '@torit/domain';
import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK, type SlipBlock} from '../slip/slip';
import type {ClaimSlipRecord} from './documentRecord';
import {
  buildBuyerFields,
  describeProduct,
  describeSerials,
  formatBranchAddress,
  type DocumentLocale,
} from './documentText';
import {buildFieldBlocks, createRowBlock} from './taxSlip';

export function buildClaimSlip(
  {claim, unit, product, sale, shop}: ClaimSlipRecord,
  locale: DocumentLocale,
): SlipBlock[] {
  const {t, formatNumericDate, formatDigits} = locale;
  const intakeDate = formatNumericDate(getDhakaDate(claim.createdAt));
  const intakeTime = formatDigits(getDhakaTime(claim.createdAt));
  return [
    createCenteredBlock(shop.businessName, 'title'),
    createCenteredBlock(formatBranchAddress(shop)),
    createCenteredBlock(t('documents.claim.title'), 'strong'),
    {
      type: 'mark',
      text: t(claim.isPaidRepair ? 'documents.claim.paidRepair' : 'documents.claim.underWarranty'),
    },
    DIVIDER_BLOCK,
    createRowBlock({label: t('documents.claim.receivedAt'), value: `${intakeDate} ${intakeTime}`}),
    createRowBlock({
      label: t('documents.claim.status'),
      value: t(`labels.claimStatus.${claim.status}`),
    }),
    createRowBlock({label: t('documents.invoiceNo'), value: getSaleNumber(sale)}),
    ...buildFieldBlocks(buildBuyerFields(sale, locale)),
    DIVIDER_BLOCK,
    createTextBlock(describeProduct(product, locale), 'strong'),
    ...describeSerials(unit, locale).map(serial => createTextBlock(serial)),
    DIVIDER_BLOCK,
    createTextBlock(t('documents.claim.fault'), 'strong'),
    createTextBlock(claim.fault),
    DIVIDER_BLOCK,
    createCenteredBlock(t('documents.claim.collectionNote')),
  ];
}
