import {isValidationCode, LIMITS, parseRangeMessage} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import {convertToAppError} from '../services/appError';
import {useFormatters} from './useFormatters';

interface ErrorMessages {
  /** Translates a thrown error or the `error` of a query, mutation or action. */
  getErrorMessage(error: unknown): string;
  /** Translates the message of a field schema's issue. */
  getValidationMessage(issue: {message?: string} | undefined): string | undefined;
}

export function useErrorMessages(): ErrorMessages {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return {
    getErrorMessage(error) {
      const {code, detail} = convertToAppError(error);
      const message = t(`errors.${code}`);
      return detail ? `${message}: ${detail}` : message;
    },
    getValidationMessage(issue) {
      if (!issue) {
        return undefined;
      }
      const range = parseRangeMessage(issue.message ?? '');
      if (range) {
        return t('validation.out_of_range', range);
      }
      const code = issue.message && isValidationCode(issue.message) ? issue.message : 'invalid';
      return t(`validation.${code}`, {...LIMITS, maxAmount: formatMoney(LIMITS.amountMinor)});
    },
  };
}
