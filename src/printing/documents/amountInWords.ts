import {formatDecimalAmount, type Language} from '@torit/domain';
import {toCurrency as convertToBengaliWords} from 'n2words/bn-BD';
import {toCurrency as convertToEnglishWords} from 'n2words/en-BD';

export function formatAmountInWords(amountMinor: number, language: Language): string {
  const decimalAmount = formatDecimalAmount(amountMinor);
  if (language === 'bn') {
    return convertToBengaliWords(decimalAmount);
  }
  // The library uses the Indian spellings "paisa" and "paise".
  const amountText = convertToEnglishWords(decimalAmount).replace(/pais[ae]$/, 'poisha');
  return amountText[0].toUpperCase() + amountText.slice(1);
}
