import {LIMITS} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../cart/cart';
import type {CartLimit} from '../../cart/cartLimits';
import {calculateStockCap, hasOnlyLoosePieces} from '../../cart/stockCap';
import {useFormatters} from '../../hooks/useFormatters';

interface CartMessages {
  getLimitMessage(limit: CartLimit): string;
  /** Says why the bulk `line` cannot exceed its stock cap. */
  getStockCapMessage(line: CartLine, cartLines: CartLine[], stockCount: number): string;
}

export function useCartMessages(): CartMessages {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return {
    getLimitMessage: limit =>
      t(`sell.limits.${limit}`, {...LIMITS, maxAmount: formatMoney(LIMITS.amountMinor)}),
    getStockCapMessage(line, cartLines, stockCount) {
      const count = calculateStockCap(line, cartLines, stockCount);
      if (count > 0) {
        return t('sell.stockCap.capped', {stock: t(`common.${line.sellUnit}Count`, {count})});
      }
      if (stockCount <= 0) {
        return t('sell.receiveStockFirst');
      }
      const hasLoosePieces = hasOnlyLoosePieces(line, cartLines, stockCount);
      return t(hasLoosePieces ? 'sell.stockCap.noFullPack' : 'sell.stockCap.allInCart');
    },
  };
}
