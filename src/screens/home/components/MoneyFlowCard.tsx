import {
  CASH_MOVEMENT_TYPES,
  PAYMENT_TYPES,
  TENDER_METHODS,
  type PaymentType,
  type TenderMethod,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Column, DetailRow, Icon, Row, Sheet, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {sumMoneyFlow, type LedgerTotal} from '../../../reports/ledgerTotals';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme';

interface MethodRowProps {
  method: TenderMethod;
  ledgerTotals: LedgerTotal[];
}

function listPaymentTypes(method: TenderMethod): PaymentType[] {
  const cashOnlyTypes: readonly PaymentType[] = CASH_MOVEMENT_TYPES;
  return PAYMENT_TYPES.filter(
    paymentType => method === 'cash' || !cashOnlyTypes.includes(paymentType),
  );
}

/** Opens the method's money by payment type. */
function MethodRow({method, ledgerTotals}: MethodRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {inMinor, outMinor, netMinor} = sumMoneyFlow(ledgerTotals, {method});
  const title = t(`ledger.net.${method}`);
  const netText = formatMoney(netMinor);
  const inText = t('ledger.in', {amount: formatMoney(inMinor)});
  const outText = t('ledger.out', {amount: formatMoney(outMinor)});
  return (
    <>
      <Touchable
        aria-label={`${title}: ${netText}`}
        accessibilityHint={`${inText}, ${outText}`}
        style={styles.row}
        onPress={() => setIsSheetOpen(true)}>
        <Row gap="xs">
          <Column isFlexible>
            <AppText>{title}</AppText>
          </Column>
          <AppText isBold>{netText}</AppText>
          <Icon name="chevron-forward" size={20} />
        </Row>
        <Row isWrapping style={styles.flows}>
          <AppText size="small" color="textSecondary">
            {inText}
          </AppText>
          <AppText size="small" color="textSecondary">
            {outText}
          </AppText>
        </Row>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle={method === 'cash' ? t('home.netCashHint') : undefined}
          onClose={() => setIsSheetOpen(false)}>
          {listPaymentTypes(method).map(paymentType => (
            <DetailRow
              key={paymentType}
              label={t(`ledger.total.${paymentType}`)}
              value={formatMoney(sumMoneyFlow(ledgerTotals, {method, paymentType}).netMinor)}
            />
          ))}
          <DetailRow isEmphasized label={title} value={netText} />
        </Sheet>
      )}
    </>
  );
}

export function MoneyFlowCard({ledgerTotals}: {ledgerTotals: LedgerTotal[]}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card isList title={t('ledger.title')}>
      {TENDER_METHODS.map(method => (
        <MethodRow key={method} method={method} ledgerTotals={ledgerTotals} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm},
  flows: {columnGap: SPACING.md},
});
