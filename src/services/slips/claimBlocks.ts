import {getSaleNumber} from '@torit/domain';
import {
  describeProduct,
  describeSerials,
  type DocumentLocale,
} from '../../printing/documents/documentText';
import {buildFieldBlocks, buildSaleBlocks} from '../../printing/documents/slipBlocks';
import {createTextBlock, type SlipBlock} from '../../printing/slip/slip';
import {getClaimedItem, type ClaimSummary} from '../rmaClaim.service';

export function getSlipIdentifier(summary: ClaimSummary): string {
  const {claim, sale} = summary;
  return (
    getClaimedItem(summary).serial ?? (sale ? getSaleNumber(sale) : (claim.customerPhone ?? ''))
  );
}

/** Names the invoice and its buyer, or the owner of an outside device. */
export function buildCustomerBlocks(
  {claim, sale}: ClaimSummary,
  locale: DocumentLocale,
): SlipBlock[] {
  const {t, formatPhone} = locale;
  return sale
    ? buildSaleBlocks(sale, locale)
    : buildFieldBlocks([
        {label: t('warranty.sale.customer'), value: claim.customerName ?? ''},
        {label: t('warranty.sale.phone'), value: formatPhone(claim.customerPhone ?? '')},
      ]);
}

export function buildItemBlocks(summary: ClaimSummary, locale: DocumentLocale): SlipBlock[] {
  const item = getClaimedItem(summary);
  const details =
    summary.line && !summary.line.isService
      ? [locale.t('common.pieceCount', {count: summary.claim.pieceCount})]
      : describeSerials(item, locale);
  return [
    createTextBlock(describeProduct(item, locale), 'strong'),
    ...details.map(detail => createTextBlock(detail)),
  ];
}
