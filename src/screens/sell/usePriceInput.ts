import {amountSchema, createMoneyInputSchema} from '@torit/domain';
import {useState} from 'react';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {useFormatters} from '../../hooks/useFormatters';

const priceInputSchema = createMoneyInputSchema(amountSchema);

export interface PriceInput {
  text: string;
  /** Undefined while `text` is not a valid amount. */
  priceMinor: number | undefined;
  errorMessage: string | undefined;
  setText(text: string): void;
  /** Rewrites a valid `text` with its currency sign, digit groups and decimals. */
  formatText(): void;
}

/** A typed price belongs to its `defaultPriceMinor`, so a piece's price never carries to a pack. */
export function usePriceInput(defaultPriceMinor: number): PriceInput {
  const {formatMoney} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const [textByDefaultPrice, setTextByDefaultPrice] = useState<Record<number, string>>({});
  const text = textByDefaultPrice[defaultPriceMinor] ?? formatMoney(defaultPriceMinor);
  const {data: priceMinor, error} = priceInputSchema.safeParse(text);

  function setText(nextText: string): void {
    setTextByDefaultPrice({...textByDefaultPrice, [defaultPriceMinor]: nextText});
  }

  return {
    text,
    priceMinor,
    errorMessage: getValidationMessage(error?.issues[0]),
    setText,
    formatText: () => setText(priceMinor === undefined ? text : formatMoney(priceMinor)),
  };
}
