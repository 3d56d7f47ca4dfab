import type {FlaggedOperation, FlagReason, IssueItem} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Statistic} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

const AMOUNT_LABEL_KEYS: Partial<Record<FlagReason, 'overpaid' | 'owed' | 'belowList'>> = {
  large_reduction: 'belowList',
  sale_voided: 'overpaid',
  sale_has_return: 'overpaid',
  return_exceeds_sale: 'overpaid',
  credit_exceeded: 'overpaid',
  refund_too_large: 'overpaid',
  refund_too_small: 'owed',
  emi_plan_cancelled: 'owed',
  balance_exceeded: 'owed',
  collection_already_reversed: 'overpaid',
};

function ItemRow({item}: {item: IssueItem}): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  return (
    <Column>
      <AppText isBold>{formatProductName(item) || t('sync.negativeStock.unknownProduct')}</AppText>
      <AppText selectable size="small" color="textSecondary">
        {item.serial ?? t('common.pieceCount', {count: item.pieceCount})}
      </AppText>
    </Column>
  );
}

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
        <ItemRow key={index} item={item} />
      ))}
    </>
  );
}
