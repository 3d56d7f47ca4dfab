import {LIMITS} from '@torit/domain';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {TenderInput, TenderIssue} from '../../checkout/tenderInput';
import {TextField} from '..';
import {WalletQr} from './WalletQr';

const MESSAGE_KEYS = {
  missing_trx_id: 'validation.required',
  invalid_trx_id: 'validation.invalid_trx_id',
  duplicate_trx_id: 'errors.duplicate_trx_id',
  invalid_card_reference: 'validation.invalid_card_reference',
} as const satisfies Record<TenderIssue, string>;

/** `children`, such as the amount, appear beside the QR or else above the field. */
interface TenderFieldsProps extends TenderInput, PropsWithChildren {
  /** From `useTenderValidation`. */
  issue: TenderIssue | null;
  /** Also reports a transaction ID that is empty or still being typed. */
  isSubmitted?: boolean;
  isQrShown?: boolean;
  onChangeTrxIdText(text: string): void;
}

/** A wallet's QR and transaction ID, or a card's optional reference. Cash has no fields. */
export function TenderFields({
  method,
  trxIdText,
  issue,
  isSubmitted = false,
  isQrShown = true,
  onChangeTrxIdText,
  children,
}: TenderFieldsProps): ReactNode {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  if (method === 'cash') {
    return null;
  }
  const isCard = method === 'card';
  const isIncomplete = issue === 'missing_trx_id' || (issue === 'invalid_trx_id' && isFocused);
  const isIssueShown = issue !== null && (isSubmitted || !isIncomplete);
  return (
    <>
      {isCard || !isQrShown ? children : <WalletQr method={method}>{children}</WalletQr>}
      <TextField
        inputType="code"
        label={t(isCard ? 'checkout.cardReference' : 'checkout.trxId')}
        hint={t(isCard ? 'checkout.cardReferenceHint' : 'checkout.trxIdHint')}
        isOptional={isCard}
        errorMessage={isIssueShown ? t(MESSAGE_KEYS[issue]) : undefined}
        maxLength={LIMITS.serialLength}
        value={trxIdText}
        onChangeText={onChangeTrxIdText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </>
  );
}
