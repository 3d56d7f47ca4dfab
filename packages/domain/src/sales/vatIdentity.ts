import type {Business} from '../entities/shop';
import {ZERO_BIN} from '../text/identifiers';

/** Of a business, or of the seller on a document. */
export type VatIdentity = Pick<Business, 'bin' | 'tin'>;

export const NO_VAT_IDENTITY: VatIdentity = {bin: null, tin: null};

/** An unregistered seller charges no VAT, and issues cash memos and return notes. */
export function isVatRegistered({bin}: VatIdentity): boolean {
  return bin !== null;
}

/** A return is a Mushak 6.7 exactly if its sale had a real BIN, whatever the shop is now. */
export function getReturnVatIdentity(
  saleIdentity: VatIdentity,
  currentIdentity: VatIdentity = saleIdentity,
): VatIdentity {
  if (!isVatRegistered(saleIdentity) || saleIdentity.bin === ZERO_BIN) {
    return NO_VAT_IDENTITY;
  }
  const {bin, tin} = isVatRegistered(currentIdentity) ? currentIdentity : saleIdentity;
  return {bin, tin};
}
