import {requireRow} from '@torit/domain';
import type {Orm} from '../../database/shopDatabase';
import {createSqliteTenantStore} from '../../database/sqliteTenantStore';
import {createRowBlock} from '../../printing/documents/slipBlocks';
import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK} from '../../printing/slip/slip';
import {
  CLAIM_TABLE_NAMES,
  findWarrantySource,
  getClaimRecord,
  type ClaimRecord,
} from '../rmaClaim.service';
import {buildCustomerBlocks, buildItemBlocks, getSlipIdentifier} from './claimBlocks';
import type {SlipDefinition} from './slipDefinition';

/** Returns `record` with the replacement in place of the claimed unit. Bulk goods stay the same. */
async function loadReplacement(orm: Orm, record: ClaimRecord): Promise<ClaimRecord> {
  const unit = record.replacementUnit;
  if (!unit) {
    return record;
  }
  const product = await requireRow(createSqliteTenantStore(orm), 'products', unit.productId);
  return {...record, unit, product};
}

/** Returns when the customer got a replacement, or null if they have not. */
export function findReplacementTime({claim, line, replacementUnit}: ClaimRecord): string | null {
  const entry = claim.history.find(({status}) => status === 'replaced');
  return entry && (line || replacementUnit) ? entry.changedAt : null;
}

/** The customer's proof that the warranty of an invoice has moved to other goods. */
export const replacementSlip: SlipDefinition = {
  screenTitleKey: 'receipt.titles.replacementSlip',
  allowedRoles: ['service_desk', 'cashier'],
  tableNames: CLAIM_TABLE_NAMES,
  async loadContent(orm, claimId) {
    const record = await getClaimRecord(orm, claimId);
    const {claim} = record;
    const replacedAt = findReplacementTime(record);
    if (replacedAt === null) {
      throw new RangeError(`claim ${claimId} with status ${claim.status} has no replacement`);
    }
    const replacement = await loadReplacement(orm, record);
    const warrantyUntil = findWarrantySource(record)?.warrantyUntil;
    return {
      branchId: claim.branchId,
      identifier: getSlipIdentifier(replacement),
      buildBlocks(locale) {
        const {t, formatNumericDate, formatNumericDateTime} = locale;
        const warrantyText = warrantyUntil
          ? t('documents.warrantyUntil', {date: formatNumericDate(warrantyUntil)})
          : t('documents.noWarranty');
        return [
          createCenteredBlock(t('documents.replacement.title'), 'strong'),
          DIVIDER_BLOCK,
          createRowBlock({
            label: t('documents.replacement.replacedAt'),
            value: formatNumericDateTime(replacedAt),
          }),
          ...buildCustomerBlocks(record, locale),
          DIVIDER_BLOCK,
          createTextBlock(t('documents.replacement.oldUnit')),
          ...buildItemBlocks(record, locale),
          DIVIDER_BLOCK,
          createTextBlock(t('documents.replacement.newUnit')),
          ...buildItemBlocks(replacement, locale),
          {type: 'mark', text: warrantyText},
          createCenteredBlock(t('documents.replacement.note')),
        ];
      },
    };
  },
};
