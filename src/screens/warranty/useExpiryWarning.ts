import {getListPrice, isWarrantyValid} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import {useFormatters} from '../../hooks/useFormatters';
import {findWarrantySource, type ClaimRecord} from '../../services/rmaClaim.service';

/** Returns what a replacement would give away, or null while the claim's warranty is valid. */
export function useExpiryWarning(
  record: ClaimRecord,
  resalePriceMinor?: number | null,
): string | null {
  const {claim, product} = record;
  const {t} = useTranslation();
  const {formatDate, formatPrice} = useFormatters();
  const warrantyUntil = findWarrantySource(record)?.warrantyUntil ?? null;
  if (isWarrantyValid(warrantyUntil, useDhakaDate())) {
    return null;
  }
  const priceMinor = resalePriceMinor ?? (product ? getListPrice(product, 'piece') : 0);
  const value = formatPrice(priceMinor * claim.pieceCount);
  if (warrantyUntil === null) {
    return t('warranty.expiry.noWarranty', {value});
  }
  const date = formatDate(warrantyUntil);
  return t(`warranty.expiry.${claim.isPaidRepair ? 'beforeClaim' : 'duringClaim'}`, {date, value});
}
