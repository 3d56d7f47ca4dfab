import {getDhakaDate, getUnpaidCharge} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {ClaimSummary} from '../../../services/rmaClaim.service';
import {ClaimedItemRow} from './ClaimedItemRow';
import {ClaimStatusBadge} from './ClaimStatusBadge';
import {CoverageBadge} from './CoverageBadge';

interface ClaimCardProps {
  summary: ClaimSummary;
  onPress(): void;
}

export function ClaimCard({summary, onPress}: ClaimCardProps): ReactNode {
  const {claim, sale} = summary;
  const {t} = useTranslation();
  const {formatDate, formatPrice} = useFormatters();
  const unpaidMinor = getUnpaidCharge(claim);
  return (
    <Card isList>
      <ClaimedItemRow summary={summary} onPress={onPress}>
        <ClaimStatusBadge status={claim.status} />
        {unpaidMinor > 0 ? (
          <Badge
            tone="error"
            label={t('warranty.charge.toPay', {amount: formatPrice(unpaidMinor)})}
          />
        ) : (
          claim.isPaidRepair && <CoverageBadge isPaidRepair />
        )}
        <AppText size="caption" color="textSecondary">
          {joinDetails((sale ?? claim).customerName, formatDate(getDhakaDate(claim.createdAt)))}
        </AppText>
      </ClaimedItemRow>
    </Card>
  );
}
