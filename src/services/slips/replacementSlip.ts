import {requireRow} from '@torit/domain';
import {createSqliteTenantStore} from '../../database/sqliteTenantStore';
import {
  buildSaleBlocks,
  buildUnitBlocks,
  createRowBlock,
} from '../../printing/documents/slipBlocks';
import {createCenteredBlock, createTextBlock, DIVIDER_BLOCK} from '../../printing/slip/slip';
import type {SlipDefinition} from './slipDefinition';

/** The customer's proof that the warranty of an invoice has moved to another serial. */
export const replacementSlip: SlipDefinition = {
  screenTitleKey: 'receipt.titles.replacementSlip',
  requiredRole: 'service_desk',
  tableNames: ['rmaClaims', 'stockUnits', 'products', 'sales'],
  async loadContent(orm, claimId) {
    const store = createSqliteTenantStore(orm);
    const claim = await requireRow(store, 'rmaClaims', claimId);
    const replacedAt = claim.history.find(entry => entry.status === 'replaced')?.changedAt;
    if (!claim.replacementUnitId || !replacedAt) {
      throw new RangeError(`claim ${claimId} with status ${claim.status} has no replacement`);
    }
    const sale = await requireRow(store, 'sales', claim.saleId);
    const oldUnit = await requireRow(store, 'stockUnits', claim.stockUnitId);
    const oldProduct = await requireRow(store, 'products', oldUnit.productId);
    const newUnit = await requireRow(store, 'stockUnits', claim.replacementUnitId);
    const newProduct = await requireRow(store, 'products', newUnit.productId);
    // A unit that has since come back to the shop may carry the warranty of another sale.
    const warrantyUntil = newUnit.currentSaleId === sale.id ? newUnit.warrantyUntil : null;
    return {
      branchId: claim.branchId,
      identifier: newUnit.serial,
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
          ...buildSaleBlocks(sale, locale),
          DIVIDER_BLOCK,
          createTextBlock(t('documents.replacement.oldUnit')),
          ...buildUnitBlocks(oldUnit, oldProduct, locale),
          DIVIDER_BLOCK,
          createTextBlock(t('documents.replacement.newUnit')),
          ...buildUnitBlocks(newUnit, newProduct, locale),
          {type: 'mark', text: warrantyText},
          createCenteredBlock(t('documents.replacement.note')),
        ];
      },
    };
  },
};
