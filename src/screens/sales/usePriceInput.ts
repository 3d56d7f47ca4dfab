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
}

/** A typed price belongs to its `defaultPriceMinor`, so a piece's price never carries to a pack. */
export function usePriceInput(defaultPriceMinor: number): PriceInput {
  const {formatMoneyInput} = useFormatters();
  const {getValidationMessage} = useErrorMessages();
  const [textByDefaultPrice, setTextByDefaultPrice] = useState<Record<number, string>>({});
  const text = textByDefaultPrice[defaultPriceMinor] ?? formatMoneyInput(defaultPriceMinor);
  const {data, error} = priceInputSchema.safeParse(text);
  return {
    text,
    priceMinor: data,
    errorMessage: getValidationMessage(error?.issues[0]),
    setText: nextText =>
      setTextByDefaultPrice({...textByDefaultPrice, [defaultPriceMinor]: nextText}),
  };
}
