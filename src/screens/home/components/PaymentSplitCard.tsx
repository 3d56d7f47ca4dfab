import {isTenderMethod, LEDGER_METHODS} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, ProgressBar, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {HomeTotals} from '../../../services/dailyTotals.service';
import {PAYMENT_METHOD_COLORS} from '../../../theme';

export function PaymentSplitCard({totals}: {totals: HomeTotals}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {amountsByMethod, grossMinor} = totals;
  const methods = LEDGER_METHODS.filter(
    method => isTenderMethod(method) || method in amountsByMethod,
  );
  return (
    <Card title={t('home.byPaymentMethod')}>
      {methods.map(method => {
        const label = t(`labels.paymentMethod.${method}`);
        const amountMinor = amountsByMethod[method] ?? 0;
        return (
          <Column
            key={method}
            accessible
            aria-label={`${label}: ${formatMoney(amountMinor)}`}
            gap="xs">
            <Row gap="md">
              <Column isFlexible>
                <AppText>{label}</AppText>
              </Column>
              <AppText isBold>{formatMoney(amountMinor)}</AppText>
            </Row>
            <ProgressBar
              label={label}
              fraction={grossMinor > 0 ? amountMinor / grossMinor : 0}
              fillColor={PAYMENT_METHOD_COLORS[method]}
            />
          </Column>
        );
      })}
    </Card>
  );
}
