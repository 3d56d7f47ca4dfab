import type {TFunction} from 'i18next';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, ConfirmSheet, ErrorNotice, Row} from '../../../components';
import {useDiscardRejectedOperationMutation} from '../../../features/syncIssueApi';
import {useFormatters} from '../../../hooks/useFormatters';
import type {Formatters} from '../../../i18n/formatters';
import type {OperationSubject} from '../../../services/operationSubject.service';
import type {Rejection} from '../../../services/rejectedOperation.service';
import {useRetryAction} from '../useRetryAction';
import {OperationHeader} from './OperationHeader';

function formatSubject(subject: OperationSubject, t: TFunction, formatters: Formatters): string {
  const {documentNo, name, products, serials, pieceCount, monthCount, amountMinor} = subject;
  return [
    documentNo,
    name,
    products?.map(formatters.formatProductName).join(', '),
    serials?.join(', '),
    pieceCount && t('common.pieceCount', {count: pieceCount}),
    monthCount && t('common.monthCount', {count: monthCount}),
    amountMinor && formatters.formatMoney(amountMinor),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function RejectionCard({
  rejection: {operation, subject},
}: {
  rejection: Rejection;
}): ReactNode {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const [discardOperation, discardState] = useDiscardRejectedOperationMutation();
  const retryAction = useRetryAction(operation.id);
  const header = (
    <OperationHeader {...operation} subjectText={formatSubject(subject, t, formatters)} />
  );

  return (
    <Card>
      {header}
      <ErrorNotice error={{code: operation.reason, detail: operation.detail}} />
      <ErrorNotice error={retryAction.error} />
      <Row gap="sm">
        {operation.operationType !== 'sale.create' && (
          <Button
            isFlexible
            variant="secondaryDanger"
            label={t('sync.rejection.discard')}
            onPress={() => setIsDiscardOpen(true)}
          />
        )}
        <Button
          isFlexible
          variant="secondary"
          label={t('common.retry')}
          isBusy={retryAction.isPending}
          onPress={retryAction.runAction}
        />
      </Row>
      {isDiscardOpen && (
        <ConfirmSheet
          isDestructive
          title={t('sync.rejection.discardTitle')}
          message={t('sync.rejection.discardMessage')}
          confirmLabel={t('sync.rejection.discardConfirm')}
          isBusy={discardState.isLoading}
          onConfirm={() => discardOperation(operation.id)}
          onCancel={() => setIsDiscardOpen(false)}>
          {header}
          <ErrorNotice error={discardState.error} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
