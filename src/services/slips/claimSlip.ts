import {requireRow} from '@torit/domain';
import {createSqliteTenantStore} from '../../database/sqliteTenantStore';
import {
  buildSaleBlocks,
  buildUnitBlocks,
  createRowBlock,
} from '../../printing/documents/slipBlocks';
import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK} from '../../printing/slip/slip';
import type {SlipDefinition} from './slipDefinition';

/** The customer's copy of a warranty claim. */
export const claimSlip: SlipDefinition = {
  screenTitleKey: 'receipt.titles.claimSlip',
  requiredRole: 'service_desk',
  tableNames: ['rmaClaims', 'stockUnits', 'products', 'sales'],
  async loadContent(orm, claimId) {
    const store = createSqliteTenantStore(orm);
    const claim = await requireRow(store, 'rmaClaims', claimId);
    const unit = await requireRow(store, 'stockUnits', claim.stockUnitId);
    const product = await requireRow(store, 'products', unit.productId);
    const sale = await requireRow(store, 'sales', claim.saleId);
    return {
      branchId: claim.branchId,
      identifier: unit.serial,
      buildBlocks(locale) {
        const {t, formatNumericDateTime} = locale;
        return [
          createCenteredBlock(t('documents.claim.title'), 'strong'),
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
          ...buildSaleBlocks(sale, locale),
          DIVIDER_BLOCK,
          ...buildUnitBlocks(unit, product, locale),
          DIVIDER_BLOCK,
          createTextBlock(t('documents.claim.fault'), 'strong'),
          createTextBlock(claim.fault),
          DIVIDER_BLOCK,
          createCenteredBlock(t('documents.claim.collectionNote')),
        ];
      },
    };
  },
};
