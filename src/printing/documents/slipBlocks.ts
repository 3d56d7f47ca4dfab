import type {Branch, Business, Sale, SellerSnapshot} from '@torit/domain';
import {
  createCenteredBlock,
  createTextBlock,
  DIVIDER_BLOCK,
  type SlipBlock,
  type SlipTextStyle,
} from '../slip/slip';
import {
  buildBuyerFields,
  buildSaleNumberField,
  formatBranchAddress,
  formatField,
  type DocumentField,
  type DocumentLocale,
} from './documentText';

export type ShopDetails = Pick<
  SellerSnapshot,
  'businessName' | 'branchName' | 'branchAddress' | 'branchPhone' | 'receiptFooter'
>;

export function getShopDetails(business: Business, branch: Branch): ShopDetails {
  return {
    businessName: business.name,
    branchName: branch.name,
    branchAddress: branch.address,
    branchPhone: branch.phone ?? undefined,
    receiptFooter: business.receiptFooter ?? undefined,
  };
}

export function createRowBlock(field: DocumentField, style: SlipTextStyle = 'body'): SlipBlock {
  return {type: 'row', ...field, style};
}

/** Omits the fields that have no value. */
export function buildFieldBlocks(fields: DocumentField[]): SlipBlock[] {
  return fields.filter(field => field.value).map(field => createTextBlock(formatField(field)));
}

export function buildShopBlocks(shop: ShopDetails, {t, formatDigits}: DocumentLocale): SlipBlock[] {
  const {businessName, branchPhone} = shop;
  return [
    createCenteredBlock(businessName, 'title'),
    createCenteredBlock(formatBranchAddress(shop)),
    ...(branchPhone
      ? [createCenteredBlock(`${t('documents.phone')} ${formatDigits(branchPhone)}`)]
      : []),
  ];
}

export function buildFooterBlocks({receiptFooter}: ShopDetails): SlipBlock[] {
  return receiptFooter ? [DIVIDER_BLOCK, createCenteredBlock(receiptFooter)] : [];
}

/** Names the invoice and the buyer that a slip refers to. */
export function buildSaleBlocks(sale: Sale, locale: DocumentLocale): SlipBlock[] {
  return [
    createRowBlock(buildSaleNumberField(sale, locale)),
    ...buildFieldBlocks(buildBuyerFields(sale, locale)),
  ];
}
