import type {FlaggedOperation, FlagReason} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Statistic} from '../../../components';
import {StockItemRow} from '../../../components/stock/StockItemRow';
import {useFormatters} from '../../../hooks/useFormatters';

const AMOUNT_LABEL_KEYS: Partial<Record<FlagReason, 'overpaid' | 'owed' | 'belowList'>> = {
  large_reduction: 'belowList',
  sale_voided: 'overpaid',
  sale_has_return: 'overpaid',
  return_exceeds_sale: 'overpaid',
  credit_exceeded: 'overpaid',
  refund_too_large: 'overpaid',
  refund_too_small: 'owed',
  repair_already_charged: 'owed',
  emi_plan_cancelled: 'owed',
  balance_exceeded: 'owed',
  collection_already_reversed: 'overpaid',
};

/** The money and the goods that a flag concerns. */
export function FlagSubject({flag}: {flag: FlaggedOperation}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <>
      {flag.amountMinor !== null && (
        <Statistic
          label={t(`sync.flag.amount.${AMOUNT_LABEL_KEYS[flag.reason] ?? 'default'}`)}
          value={formatMoney(flag.amountMinor)}
          valueSize="title"
        />
      )}
      {flag.items.map((item, index) => (
        <StockItemRow key={index} item={item} />
      ))}
    </>
  );
}
