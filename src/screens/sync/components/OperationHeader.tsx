import {isOperationType, RESTORE_OPERATION_TYPE} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column} from '../../../components';
import {useListStaffQuery} from '../../../features/shopApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';

interface OperationHeaderProps {
  operationType: string;
  subjectText: string | null;
  authorId: string;
  createdAt: string;
}

/** Says what an operation was, what it concerned, and who made it when. */
export function OperationHeader({
  operationType,
  subjectText,
  authorId,
  createdAt,
}: OperationHeaderProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const author = useListStaffQuery().data?.find(staff => staff.id === authorId);
  // A newer build on another device may have made an operation that this one lacks.
  const labelKey =
    isOperationType(operationType) || operationType === RESTORE_OPERATION_TYPE
      ? operationType
      : 'unknown';
  return (
    <Column>
      <AppText isBold>{t(`sync.operation.${labelKey}`)}</AppText>
      {subjectText ? <AppText>{subjectText}</AppText> : null}
      <AppText size="small" color="textSecondary">
        {joinDetails(author?.name, formatDateTime(createdAt))}
      </AppText>
    </Column>
  );
}
