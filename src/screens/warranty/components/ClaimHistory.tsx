import type {ClaimHistoryEntry} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ListRow} from '../../../components';
import {useListStaffQuery} from '../../../features/shopApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {CLAIM_STATUS_APPEARANCES} from './ClaimStatusBadge';

/** Lists a claim's statuses, oldest first. Screen readers get each as `status: time · staff`. */
export function ClaimHistory({history}: {history: ClaimHistoryEntry[]}): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {data: staffMembers} = useListStaffQuery();
  return (
    <Column>
      {history.map(({status, changedAt, staffId}) => {
        const {icon, tone} = CLAIM_STATUS_APPEARANCES[status];
        const title = t(`labels.claimStatus.${status}`);
        const staffName = staffMembers?.find(staff => staff.id === staffId)?.name;
        const subtitle = [formatDateTime(changedAt), staffName].filter(Boolean).join(' · ');
        return (
          <Column key={status} accessible aria-label={`${title}: ${subtitle}`}>
            <ListRow icon={icon} iconTone={tone} title={title} subtitle={subtitle} />
          </Column>
        );
      })}
    </Column>
  );
}
