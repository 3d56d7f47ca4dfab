import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Row} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {enqueuePrint, type PrintJob} from '../../../features/printQueueSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import type {OutputRequest} from '../../../services/documentOutput.service';
import {PrinterErrorNotice} from '../../printer/components/PrinterErrorNotice';
import {useSharePdfAction} from '../useSharePdfAction';

interface DocumentActionsProps {
  request: OutputRequest;
  job: PrintJob | undefined;
  onOutputStart(): void;
}

export function DocumentActions({request, job, onOutputStart}: DocumentActionsProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {supportsGenericPrinters} = usePlatform().printer;
  const sharePdf = useSharePdfAction(request);
  const {format} = request;
  // Otherwise the PDF is printed from the share sheet.
  const canPrintSlip = format !== 'a4' && supportsGenericPrinters;
  return (
    <>
      <PrinterErrorNotice error={job?.error} />
      <ErrorNotice error={sharePdf.error} />
      <Row gap="sm">
        {canPrintSlip && (
          <Button
            isFlexible
            variant="secondary"
            icon="print-outline"
            label={t(job?.status === 'failed' ? 'receipt.retryPrint' : 'receipt.print')}
            isBusy={job?.status === 'printing'}
            onPress={() => {
              onOutputStart();
              void dispatch(enqueuePrint({...request, format}));
            }}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          icon="share-social-outline"
          label={t(canPrintSlip ? 'receipt.sharePdf' : 'receipt.printOrSharePdf')}
          isBusy={sharePdf.isPending}
          onPress={() => {
            onOutputStart();
            void sharePdf.runAction();
          }}
        />
      </Row>
    </>
  );
}
