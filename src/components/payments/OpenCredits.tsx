import type {TenderMethod} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Card, Column, Row, Sheet, SubmitButton} from '..';
import {useHasRole} from '../../context/ShopProfileContext';
import {useShowToast} from '../../context/ToastContext';
import {useListOpenCreditsQuery, usePayOutCreditsMutation} from '../../features/creditApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsTabHidden} from '../../hooks/useIsTabHidden';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {useStartExchange} from '../../hooks/useStartExchange';
import {joinDetails} from '../../i18n/joinDetails';
import type {OpenCredit} from '../../services/credit.service';
import {PayoutFields} from './PayoutFields';

function PayoutSheet({credit, onClose}: {credit: OpenCredit; onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [payOutCredits] = usePayOutCreditsMutation();
  const [method, setMethod] = useState<TenderMethod>('cash');
  const payoutAction = useAsyncAction(async () => {
    await payOutCredits({credits: [credit], method}).unwrap();
    showToast(t('history.exchange.paidOut'));
    onClose();
  });
  return (
    <Sheet
      title={t('history.exchange.payOut')}
      onClose={onClose}
      footer={<SubmitButton action={payoutAction} label={t('history.exchange.confirmPayout')} />}>
      <PayoutFields credits={[credit]} method={method} onChangeMethod={setMethod} />
    </Sheet>
  );
}

function OpenCreditCard({credit}: {credit: OpenCredit}): ReactNode {
  const {t} = useTranslation();
  const {formatModelName, formatPrice} = useFormatters();
  const navigation = useRootNavigation();
  const startExchange = useStartExchange();
  const [isPayoutOpen, setIsPayoutOpen] = useState(false);
  const {customerName, product, identifier} = credit.source;
  const exchangeAction = useAsyncAction(async () => {
    await startExchange(credit.creditId);
    navigation.popTo('Tabs', {screen: 'Sell'});
  });
  return (
    <Card title={t('history.exchange.unused', {amount: formatPrice(credit.amountMinor)})}>
      <Column gap="sm">
        <AppText size="small" color="textSecondary">
          {joinDetails(customerName, product && formatModelName(product), identifier)}
        </AppText>
        <Row gap="sm">
          <Button
            isFlexible
            variant="secondary"
            label={t('history.exchange.payOut')}
            onPress={() => setIsPayoutOpen(true)}
          />
          <Button
            isFlexible
            label={t('history.exchange.addToCart')}
            onPress={exchangeAction.runAction}
          />
        </Row>
      </Column>
      {isPayoutOpen && <PayoutSheet credit={credit} onClose={() => setIsPayoutOpen(false)} />}
    </Card>
  );
}

/** Shows a cashier the branch's unused credits, or those among `creditIds`. */
export function OpenCredits({creditIds}: {creditIds?: (string | null)[]}): ReactNode {
  const isCashier = useHasRole('cashier');
  const skip = useIsTabHidden() || !isCashier;
  const {currentData: credits = []} = useListOpenCreditsQuery(undefined, {skip});
  return credits
    .filter(({creditId}) => creditIds?.includes(creditId) ?? true)
    .map(credit => <OpenCreditCard key={credit.creditId} credit={credit} />);
}
