import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {SettlementResult} from '../../../checkout/settlement';
import {Button, ErrorNotice, Row} from '../../../components';
import {useGetPrinterSettingsQuery} from '../../../features/printerApi';
import {getDefaultFirstCopy, type FirstCopy} from '../../../printing/firstCopy';
import {DEFAULT_PRINTER_SETTINGS} from '../../../printing/printerSettings';
import type {SaleConfirmation} from '../useSaleConfirmation';
import {FirstCopyToggles} from './FirstCopyToggles';
import {SettlementStatus} from './SettlementStatus';

interface CheckoutFooterProps extends Pick<SaleConfirmation, 'confirmAction'> {
  result: SettlementResult;
  isSubmitted: boolean;
  hasBuyerBin: boolean;
}

export function CheckoutFooter({
  result,
  confirmAction,
  isSubmitted,
  hasBuyerBin,
}: CheckoutFooterProps): ReactNode {
  const {t} = useTranslation();
  const {data: printerSettings = DEFAULT_PRINTER_SETTINGS} = useGetPrinterSettingsQuery();
  const [chosenFirstCopy, setFirstCopy] = useState<FirstCopy | null>(null);
  const firstCopy = chosenFirstCopy ?? getDefaultFirstCopy(printerSettings, hasBuyerBin);
  return (
    <>
      <ErrorNotice error={confirmAction.error} />
      <SettlementStatus result={result} />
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
          onPress={() => confirmAction.runAction(firstCopy)}
        />
      </Row>
    </>
  );
}
