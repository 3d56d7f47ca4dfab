import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SettlementResult} from '../../../checkout/settlement';
import {Button, ErrorNotice, Row} from '../../../components';
import {useGetPrinterSettingsQuery} from '../../../features/printerApi';
import type {SaleConfirmation} from '../useSaleConfirmation';
import {PrintToggle} from './PrintToggle';
import {SettlementStatus} from './SettlementStatus';

interface CheckoutFooterProps extends Pick<SaleConfirmation, 'confirmAction'> {
  result: SettlementResult;
  isSubmitted: boolean;
}

export function CheckoutFooter({
  result,
  confirmAction,
  isSubmitted,
}: CheckoutFooterProps): ReactNode {
  const {t} = useTranslation();
  const {data: printerSettings} = useGetPrinterSettingsQuery();
  const [printOverride, setPrintOverride] = useState<boolean | null>(null);
  const shouldPrint = printerSettings?.printer
    ? (printOverride ?? printerSettings.isAutoPrintEnabled)
    : false;
  return (
    <>
      <ErrorNotice error={confirmAction.error} />
      <SettlementStatus result={result} />
      <Row gap="sm">
        {printerSettings?.printer && <PrintToggle isOn={shouldPrint} onChange={setPrintOverride} />}
        <Button
          isFlexible
          variant="confirm"
          label={t('checkout.confirm')}
          isDisabled={result.blocker !== null}
          isBusy={isSubmitted}
          onPress={() => confirmAction.runAction(shouldPrint)}
        />
      </Row>
    </>
  );
}
