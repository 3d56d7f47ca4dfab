import {formatMoneyInput, TENDER_METHODS, type TenderMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup, Field, SwitchRow, TextField} from '../../../components';
import {usePreferences} from '../../../context/PreferencesContext';
import type {RefundInput, RefundMode, RefundSelection} from '../refundInput';

interface RefundFieldsProps {
  input: RefundInput;
  selection: RefundSelection;
  onChange(input: RefundInput): void;
}

/** Chooses one method for a refund, or an amount for each. */
export function RefundFields({input, selection, onChange}: RefundFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {language} = usePreferences();
  const {mode, refunds, invalidMethods} = selection;

  function getAmountText(method: TenderMethod): string {
    const refund = refunds.find(candidate => candidate.method === method);
    return (
      input.amountTexts?.[method] ?? (refund ? formatMoneyInput(refund.amountMinor, language) : '')
    );
  }

  return (
    <>
      <SwitchRow
        label={t('history.exchange.switch')}
        hint={t('history.exchange.switchHint')}
        value={mode === 'credit'}
        onChange={isCredit => onChange({...input, mode: isCredit ? 'credit' : undefined})}
      />
      {mode !== 'credit' && (
        <Field label={t('history.return.refundMethod')}>
          <ChipGroup<RefundMode>
            label={t('history.return.refundMethod')}
            options={[
              ...TENDER_METHODS.map(method => ({
                value: method,
                label: t(`labels.paymentMethod.${method}`),
              })),
              {value: 'split', label: t('history.return.split')},
            ]}
            value={mode}
            onChange={nextMode => onChange({...input, mode: nextMode})}
          />
        </Field>
      )}
      {mode === 'split' &&
        TENDER_METHODS.map(method => (
          <TextField
            key={method}
            inputType="money"
            label={t('history.return.amountBy', {method: t(`labels.paymentMethod.${method}`)})}
            errorMessage={
              invalidMethods.includes(method) ? t('validation.invalid_amount') : undefined
            }
            value={getAmountText(method)}
            onChangeText={text =>
              onChange({mode, amountTexts: {...input.amountTexts, [method]: text}})
            }
          />
        ))}
    </>
  );
}
