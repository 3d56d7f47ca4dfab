import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, Row} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {enqueuePrint, type PrintJob} from '../../../features/printQueueSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import type {OutputRequest, ShareRequest} from '../../../services/documentOutput.service';
import {PrinterErrorNotice} from '../../printer/components/PrinterErrorNotice';
import type {ShareAction} from '../useShareAction';

interface DocumentActionsProps {
  request: OutputRequest;
  job: PrintJob | undefined;
  shareAction: ShareAction;
}

/** Allows one output at a time: a second would say Duplicate even if the first then failed. */
export function DocumentActions({request, job, shareAction}: DocumentActionsProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {supportsGenericPrinters} = usePlatform().printer;
  const {format} = request;
  const isPrinting = job?.status === 'printing';
  // Otherwise the PDF is printed from the share sheet.
  const canPrintSlip = format !== 'a4' && supportsGenericPrinters;

  function renderShareButton(label: string, shareRequest: ShareRequest): ReactNode {
    return (
      <Button
        isFlexible
        variant="secondary"
        label={label}
        isDisabled={isPrinting}
        isBusy={shareAction.pendingFileType === shareRequest.fileType}
        onPress={() => shareAction.runAction(shareRequest)}
      />
    );
  }

  return (
    <>
      <PrinterErrorNotice error={job?.error} />
      <ErrorNotice error={shareAction.error} />
      <Row gap="sm">
        {canPrintSlip && (
          <Button
            isFlexible
            variant="secondary"
            label={t(job?.status === 'failed' ? 'receipt.retryPrint' : 'receipt.print')}
            isDisabled={shareAction.isPending}
            isBusy={isPrinting}
            onPress={() => dispatch(enqueuePrint({...request, format}))}
          />
        )}
        {renderShareButton(t(canPrintSlip ? 'receipt.sharePdf' : 'receipt.printOrSharePdf'), {
          ...request,
          fileType: 'pdf',
        })}
        {format !== 'a4' &&
          renderShareButton(t('receipt.shareImage'), {...request, format, fileType: 'image'})}
      </Row>
    </>
  );
}
