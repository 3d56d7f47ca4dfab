import type {ClaimHistoryEntry} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, ListRow} from '../../../components';
import {useAuthorshipFormatter} from '../../../hooks/useAuthorshipFormatter';
import {CLAIM_STATUS_APPEARANCES} from './ClaimStatusBadge';

/** Lists a claim's statuses, oldest first. Screen readers get each as `status: time · staff`. */
export function ClaimHistory({history}: {history: ClaimHistoryEntry[]}): ReactNode {
  const {t} = useTranslation();
  const formatAuthorship = useAuthorshipFormatter();
  return (
    <Column>
      {history.map(({status, changedAt, staffId}) => {
        const {icon, tone} = CLAIM_STATUS_APPEARANCES[status];
        const title = t(`labels.claimStatus.${status}`);
        const subtitle = formatAuthorship({createdAt: changedAt, staffId});
        return (
          <Column key={status} accessible aria-label={`${title}: ${subtitle}`}>
            <ListRow icon={icon} iconTone={tone} title={title} subtitle={subtitle} />
          </Column>
        );
      })}
    </Column>
  );
}
