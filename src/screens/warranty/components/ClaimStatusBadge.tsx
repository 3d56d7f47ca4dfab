import type {ClaimStatus} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, type IconName} from '../../../components';
import type {Tone} from '../../../theme';

export const CLAIM_STATUS_APPEARANCES: Record<ClaimStatus, {icon: IconName; tone: Tone}> = {
  received: {icon: 'download-outline', tone: 'accent'},
  diagnosing: {icon: 'search-outline', tone: 'warning'},
  sent_to_vendor: {icon: 'paper-plane-outline', tone: 'warning'},
  repaired: {icon: 'build-outline', tone: 'success'},
  replaced: {icon: 'swap-horizontal-outline', tone: 'success'},
  rejected: {icon: 'close-circle-outline', tone: 'error'},
  returned_to_customer: {icon: 'checkmark-done-outline', tone: 'neutral'},
  traded_in: {icon: 'repeat-outline', tone: 'neutral'},
  refunded: {icon: 'arrow-undo-outline', tone: 'neutral'},
};

export function ClaimStatusBadge({status}: {status: ClaimStatus}): ReactNode {
  const {t} = useTranslation();
  return (
    <Badge label={t(`labels.claimStatus.${status}`)} tone={CLAIM_STATUS_APPEARANCES[status].tone} />
  );
}
