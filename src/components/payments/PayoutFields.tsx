import {sumBy, TENDER_METHODS, type TenderMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '..';
import {useFormatters} from '../../hooks/useFormatters';
import type {PayoutRequest} from '../../services/credit.service';
import {MethodSelector} from './MethodSelector';

interface PayoutFieldsProps extends PayoutRequest {
  onChangeMethod(method: TenderMethod): void;
}

/** Says how much credit to hand over, and chooses the method. */
export function PayoutFields({credits, method, onChangeMethod}: PayoutFieldsProps): ReactNode {
  const {t} = useTranslation();
  const amount = useFormatters().formatMoney(sumBy(credits, credit => credit.amountMinor));
  return (
    <>
      <Notice
        tone="warning"
        icon="cash-outline"
        message={t('history.exchange.handOver', {amount})}
      />
      <MethodSelector<TenderMethod>
        methods={TENDER_METHODS}
        value={method}
        onChange={onChangeMethod}
      />
    </>
  );
}
