import type {EmiTerms} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {buildEmiPreview} from '../../../checkout/emiPreview';
import {Card, Column, DetailRow, Divider} from '../../../components';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';

/** The instalments of a sale that is made today. */
export function EmiScheduleCard(terms: Omit<EmiTerms, 'saleDate'>): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatMoney, formatPercent} = useFormatters();
  const saleDate = useDhakaDate();
  const {schedule, financedMinor, markupMinor} = buildEmiPreview({...terms, saleDate});
  return (
    <Card title={t('checkout.emi.schedule')}>
      <Column gap="xs">
        {schedule.map(({dueDate, amountMinor}) => (
          <DetailRow key={dueDate} label={formatDate(dueDate)} value={formatMoney(amountMinor)} />
        ))}
      </Column>
      <Divider />
      <Column gap="xs">
        <DetailRow label={t('checkout.emi.downPayment')} value={formatMoney(terms.downMinor)} />
        <DetailRow
          label={t('checkout.emi.markup', {rate: formatPercent(terms.markupPct)})}
          value={formatMoney(markupMinor)}
        />
        <DetailRow label={t('checkout.emi.financed')} value={formatMoney(financedMinor)} />
      </Column>
    </Card>
  );
}
