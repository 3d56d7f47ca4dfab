import {isChargePaid, type RmaClaim} from '@torit/domain';
import type {DocumentLocale} from '../../printing/documents/documentText';
import {createRowBlock} from '../../printing/documents/slipBlocks';
import {
  createCenteredBlock,
  createTextBlock,
  DIVIDER_BLOCK,
  type SlipBlock,
} from '../../printing/slip/slip';
import {CLAIM_TABLE_NAMES, getClaimRecord} from '../rmaClaim.service';
import {buildCustomerBlocks, buildItemBlocks, getSlipIdentifier} from './claimBlocks';
import type {SlipDefinition} from './slipDefinition';

function buildChargeBlocks(claim: RmaClaim, {t, formatMoney}: DocumentLocale): SlipBlock[] {
  if (!claim.chargeMinor) {
    return [];
  }
  const field = {label: t('documents.claim.charge'), value: formatMoney(claim.chargeMinor)};
  return [
    createRowBlock(field, 'strong'),
    createTextBlock(t(`documents.claim.${isChargePaid(claim) ? 'chargePaid' : 'chargeUnpaid'}`)),
    DIVIDER_BLOCK,
  ];
}

/** The customer's copy of a warranty claim or a repair. */
export const claimSlip: SlipDefinition = {
  screenTitleKey: 'receipt.titles.claimSlip',
  allowedRoles: ['service_desk'],
  tableNames: CLAIM_TABLE_NAMES,
  async loadContent(orm, claimId) {
    const record = await getClaimRecord(orm, claimId);
    const {claim} = record;
    return {
      branchId: claim.branchId,
      identifier: getSlipIdentifier(record),
      buildBlocks(locale) {
        const {t, formatNumericDateTime} = locale;
        const title = t(`documents.claim.${claim.saleId === null ? 'repairTitle' : 'title'}`);
        return [
          createCenteredBlock(title, 'strong'),
          {
            type: 'mark',
            text: t(`documents.claim.${claim.isPaidRepair ? 'paidRepair' : 'underWarranty'}`),
          },
          DIVIDER_BLOCK,
          createRowBlock({
            label: t('documents.claim.receivedAt'),
            value: formatNumericDateTime(claim.createdAt),
          }),
          createRowBlock({
            label: t('documents.claim.status'),
            value: t(`labels.claimStatus.${claim.status}`),
          }),
          ...buildCustomerBlocks(record, locale),
          DIVIDER_BLOCK,
          ...buildItemBlocks(record, locale),
          DIVIDER_BLOCK,
          createTextBlock(t('documents.claim.fault'), 'strong'),
          createTextBlock(claim.fault),
          DIVIDER_BLOCK,
          ...buildChargeBlocks(claim, locale),
          createCenteredBlock(t('documents.claim.collectionNote')),
        ];
      },
    };
  },
};
