import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Column, ErrorNotice, Icon, IconButton, Row} from '../../../components';
import {useGetNextCopyQuery} from '../../../features/documentApi';
import {
  dismissPrintFailure,
  enqueuePrint,
  selectLastFailedJob,
  type PrintJob,
} from '../../../features/printQueueSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatDocumentLabel} from '../../../printing/documents/documentRecord';
import {getJobKey} from '../../../services/printJob.service';
import {createStylesHook, RADII, SPACING} from '../../../theme';
import {usePrinterErrorAction} from '../../printer/usePrinterErrorAction';
import {useShareAction} from '../useShareAction';

function FailedJobNotice({job: {request, error}}: {job: PrintJob}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const {getErrorMessage} = useErrorMessages();
  const {data: copy} = useGetNextCopyQuery(request.reference);
  const errorAction = usePrinterErrorAction(error);
  const shareAction = useShareAction();
  return (
    <Column style={styles.notice}>
      <Row gap="sm" style={styles.heading}>
        <Icon name="print-outline" size={20} color="errorText" />
        <Column isFlexible accessible role="alert" aria-live="polite">
          <AppText size="small" isBold color="errorText">
            {copy
              ? t('receipt.notPrinted', {identifier: formatDocumentLabel(copy.record, formatDate)})
              : t('receipt.jobStatus.failed')}
          </AppText>
          {error && (
            <AppText size="small" color="errorText">
              {getErrorMessage(error)}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => dispatch(dismissPrintFailure(request.reference))}
        />
      </Row>
      <Row isWrapping style={styles.actions}>
        {errorAction && <Button variant="text" {...errorAction} />}
        <Button
          variant="text"
          label={t('receipt.sharePdf')}
          isBusy={shareAction.isPending}
          onPress={() => shareAction.runAction({...request, fileType: 'pdf'})}
        />
        <Button
          variant="text"
          label={t('receipt.retryPrint')}
          onPress={() => dispatch(enqueuePrint(request))}
        />
      </Row>
      <ErrorNotice error={shareAction.error} />
    </Column>
  );
}

/** Shows failed print jobs outside their own screens, one at a time, and nothing if there is none. */
export function PrintFailureNotice(): ReactNode {
  const job = useAppSelector(selectLastFailedJob);
  return job && <FailedJobNotice key={getJobKey(job.request.reference)} job={job} />;
}

const useStyles = createStylesHook(colors => ({
  notice: {borderRadius: RADII.field, backgroundColor: colors.errorTint},
  heading: {paddingLeft: SPACING.md, paddingTop: SPACING.sm},
  actions: {justifyContent: 'flex-end'},
}));
