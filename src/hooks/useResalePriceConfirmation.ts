import {useTranslation} from 'react-i18next';
import {useConfirmation, type Confirmation} from './useConfirmation';
import {useFormatters} from './useFormatters';

interface ResalePrice {
  resalePriceMinor: number;
  costMinor: number;
}

/** Like `useConfirmation`, but asks only about a resale price that is 0 or below the cost. */
export function useResalePriceConfirmation(): [
  Confirmation | null,
  (price: ResalePrice) => Promise<boolean>,
] {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const [confirmation, requestConfirmation] = useConfirmation();

  async function confirmPrice({resalePriceMinor, costMinor}: ResalePrice): Promise<boolean> {
    if (resalePriceMinor > 0 && resalePriceMinor >= costMinor) {
      return true;
    }
    return requestConfirmation({
      title: t('inventory.confirmSave.title'),
      message: t('inventory.confirmSave.belowCost', {
        price: formatMoney(resalePriceMinor),
        cost: formatMoney(costMinor),
      }),
      confirmLabel: t('inventory.confirmSave.confirm'),
    });
  }

  return [confirmation, confirmPrice];
}
