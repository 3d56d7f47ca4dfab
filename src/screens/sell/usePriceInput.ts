import {amountSchema, createMoneyInputSchema} from '@torit/domain';
import {useState} from 'react';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {useFormatters} from '../../hooks/useFormatters';
import type {CartLine} from '../../cart/cart';

const priceInputSchema = createMoneyInputSchema(amountSchema);

export interface PriceInput {
  text: string;
  /** Undefined while `text` is not a valid amount. */
  priceMinor: number | undefined;
  errorMessage: string | undefined;
  setText(text: string): void;
  /** Sets the price to zero or, if it is zero, to the list price. */
  toggleGift(): void;
  /** Returns to the line's own price. */
  resetText(): void;
  /** Rewrites a valid `text` with its currency sign, digit groups and decimals. */
  formatText(): void;
}

/** Shows `unitPriceMinor` until a price is typed. A piece's typed price never carries to a pack. */
export function usePriceInput({
  sellUnit,
  unitPriceMinor,
  listPriceMinor,
}: Pick<CartLine, 'sellUnit' | 'unitPriceMinor' | 'listPriceMinor'>): PriceInput {
  const {formatMoney} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const [typedTexts, setTypedTexts] = useState<{piece?: string; pack?: string}>({});
  const defaultText = formatMoney(unitPriceMinor);
  const text = typedTexts[sellUnit] ?? defaultText;
  const {data: priceMinor, error} = priceInputSchema.safeParse(text);

  function updateTypedText(update: (typedText?: string) => string | undefined): void {
    setTypedTexts(texts => ({...texts, [sellUnit]: update(texts[sellUnit])}));
  }

  return {
    text,
    priceMinor,
    errorMessage: getValidationMessage(error?.issues[0]),
    // A rejected scan restores `defaultText`, which must not count as a typed price.
    setText: nextText => updateTypedText(() => (nextText === defaultText ? undefined : nextText)),
    toggleGift: () => updateTypedText(() => formatMoney(priceMinor === 0 ? listPriceMinor : 0)),
    resetText: () => updateTypedText(() => undefined),
    formatText: () =>
      updateTypedText(typedText => {
        const typedPriceMinor = priceInputSchema.safeParse(typedText).data;
        return typedPriceMinor === undefined ? typedText : formatMoney(typedPriceMinor);
      }),
  };
}
