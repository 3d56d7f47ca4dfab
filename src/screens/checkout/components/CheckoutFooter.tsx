import {findLargeReduction} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ErrorNotice, Row} from '../../../components';
import {useIsVatRegistered, useShopProfile} from '../../../context/ShopProfileContext';
import {useGetPrinterSettingsQuery} from '../../../features/printerApi';
import {getDefaultFirstCopy, type FirstCopy} from '../../../printing/firstCopy';
import {DEFAULT_PRINTER_SETTINGS} from '../../../printing/printerSettings';
import type {CheckoutActions} from '../useCheckoutActions';
import type {CheckoutState} from '../useCheckoutState';
import type {SaleConfirmation} from '../useSaleConfirmation';
import {FirstCopyToggles} from './FirstCopyToggles';
import {LargeReductionSheet} from './LargeReductionSheet';
import {SettlementStatus} from './SettlementStatus';

interface CheckoutFooterProps extends Pick<SaleConfirmation, 'confirmAction'> {
  state: CheckoutState;
  actions: CheckoutActions;
  isSubmitted: boolean;
}

export function CheckoutFooter({
  state: {cart, totals, input, result},
  actions,
  confirmAction,
  isSubmitted,
}: CheckoutFooterProps): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const {reductionLimitPct} = useShopProfile().business;
  const {data: printerSettings = DEFAULT_PRINTER_SETTINGS} = useGetPrinterSettingsQuery();
  const [chosenFirstCopy, setFirstCopy] = useState<FirstCopy | null>(null);
  const [isReviewingReduction, setIsReviewingReduction] = useState(false);
  const firstCopy =
    chosenFirstCopy ??
    getDefaultFirstCopy(printerSettings, isVatRegistered && Boolean(cart.customer?.bin));
  const reduction = findLargeReduction(
    {lines: cart.lines, discountMinor: totals.discountMinor},
    reductionLimitPct,
  );

  function confirmSale(): Promise<void> {
    setIsReviewingReduction(false);
    return confirmAction.runAction(firstCopy);
  }

  return (
    <>
      <ErrorNotice error={confirmAction.error} />
      <SettlementStatus
        result={result}
        isCashSelected={input.method === 'cash'}
        onAddCustomer={() => actions.openSheet('customer')}
      />
      {result.blocker?.reason === 'insufficient_cash' ? (
        <Row gap="sm" style={styles.choices}>
          <Button
            variant="secondary"
            label={t('checkout.due.action')}
            onPress={() => actions.selectMethod('due')}
          />
          <Button
            isFlexible
            label={t('checkout.payAnotherWay')}
            onPress={() => actions.selectMethod('walletA')}
          />
        </Row>
      ) : (
        <Row gap="sm">
          <FirstCopyToggles
            value={firstCopy}
            hasPrinter={printerSettings.printer !== null}
            onChange={setFirstCopy}
          />
          <Button
            isFlexible
            variant="confirm"
            label={t('checkout.confirm')}
            isDisabled={result.blocker !== null}
            isBusy={isSubmitted}
            onPress={reduction ? () => setIsReviewingReduction(true) : confirmSale}
          />
        </Row>
      )}
      {isReviewingReduction && reduction && (
        <LargeReductionSheet
          reduction={reduction}
          lines={cart.lines}
          onAccept={confirmSale}
          onClose={() => setIsReviewingReduction(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: {alignItems: 'stretch'},
});
