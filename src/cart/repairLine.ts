import {
  getUnpaidCharge,
  LIMITS,
  STANDARD_VAT_RATE_PCT,
  type Language,
  type RmaClaim,
} from '@torit/domain';
import {getTranslator} from '../i18n';
import {FORMATTERS_BY_LANGUAGE} from '../i18n/formatters';
import type {Cart, CartLine} from './cart';
import {createOneOffCartLine} from './cartLines';

type RepairedItem = Pick<CartLine, 'nameBn' | 'nameEn' | 'variant' | 'serial'>;

function formatRepairName(item: RepairedItem, language: Language): string {
  const name = FORMATTERS_BY_LANGUAGE[language].formatModelName(item);
  return getTranslator(language)('warranty.charge.lineName', {name}).slice(0, LIMITS.nameLength);
}

/** Returns the service line that sells the charge of `claim`. */
export function createRepairCartLine(claim: RmaClaim, item: RepairedItem): CartLine {
  const nameEn = formatRepairName(item, 'en');
  const priceMinor = getUnpaidCharge(claim);
  return {
    ...createOneOffCartLine({name: nameEn, priceMinor, vatRatePct: STANDARD_VAT_RATE_PCT}),
    nameEn,
    nameBn: formatRepairName(item, 'bn'),
    serial: item.serial,
    claimId: claim.id,
  };
}

export function findRepairLine({lines}: Cart, claimId: string): CartLine | undefined {
  return lines.find(line => line.claimId === claimId);
}
