import {sumBy} from '@torit/domain';

export interface VatAmounts {
  /** Includes `vatMinor`. */
  totalMinor: number;
  vatMinor: number;
}

export interface RatedAmounts extends VatAmounts {
  vatRatePct: number;
}

export function sumAmounts(items: VatAmounts[]): VatAmounts {
  return {
    totalMinor: sumBy(items, item => item.totalMinor),
    vatMinor: sumBy(items, item => item.vatMinor),
  };
}

/** Returns one sum per VAT rate, highest rate first. */
export function sumAmountsByRate(items: RatedAmounts[]): RatedAmounts[] {
  return [...new Set(items.map(item => item.vatRatePct))]
    .sort((left, right) => right - left)
    .map(vatRatePct => ({
      vatRatePct,
      ...sumAmounts(items.filter(item => item.vatRatePct === vatRatePct)),
    }));
}

export function negateAmounts({vatRatePct, totalMinor, vatMinor}: RatedAmounts): RatedAmounts {
  return {vatRatePct, totalMinor: -totalMinor, vatMinor: -vatMinor};
}
