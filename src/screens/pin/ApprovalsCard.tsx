import {isOperationType} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../components';
import {useListApprovalsQuery} from '../../features/approvalApi';
import {useListStaffQuery} from '../../features/shopApi';

/** Names the author and the approver of each approved operation on the record `referenceId`. */
export function ApprovalsCard({referenceId}: {referenceId: string}): ReactNode {
  const {t} = useTranslation();
  const {data: approvals} = useListApprovalsQuery(referenceId);
  const {data: staffMembers} = useListStaffQuery();
  if (!approvals?.length || !staffMembers) {
    return null;
  }

  const findName = (staffId: string): string =>
    staffMembers.find(({id}) => id === staffId)?.name ?? '';
  return (
    <Card isList title={t('pin.approval.list')}>
      {approvals.map(({id, operationType, staffId, approverId}) => (
        <ListRow
          key={id}
          icon="shield-checkmark-outline"
          title={t(`sync.operation.${isOperationType(operationType) ? operationType : 'unknown'}`)}
          subtitle={t('pin.approval.record', {
            staffName: findName(staffId),
            approverName: findName(approverId),
          })}
        />
      ))}
    </Card>
  );
}
