import type {Language} from '@torit/domain';
import {createCenteredBlock, DIVIDER_BLOCK, type SlipBlock} from '../slip/slip';
import {createDocumentLocale} from './documentText';
import {buildFooterBlocks, buildShopBlocks, type ShopDetails} from './slipBlocks';

/** Returns the top and the end of a receipt, with one line in place of the sale. */
export function buildReceiptOutline(shop: ShopDetails, language: Language): SlipBlock[] {
  const locale = createDocumentLocale(language);
  return [
    ...buildShopBlocks(shop, locale),
    DIVIDER_BLOCK,
    createCenteredBlock(locale.t('receipt.settings.omittedSale')),
    ...buildFooterBlocks(shop),
  ];
}
