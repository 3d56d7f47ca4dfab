import {getDhakaDate} from '@torit/domain';
import type {ReactNode} from 'react';
import {AppText, Card} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {ClaimSummary} from '../../../services/rmaClaim.service';
import {UnitRow} from '../../../components/stock/UnitRow';
import {ClaimStatusBadge} from './ClaimStatusBadge';
import {CoverageBadge} from './CoverageBadge';

export function ClaimCard({claim, unit, product}: ClaimSummary): ReactNode {
  const navigation = useRootNavigation();
  const {formatDate} = useFormatters();
  return (
    <Card isList>
      <UnitRow
        unit={unit}
        product={product}
        onPress={() => navigation.navigate('ClaimDetail', {claimId: claim.id})}>
        <ClaimStatusBadge status={claim.status} />
        {claim.isPaidRepair && <CoverageBadge isPaidRepair />}
        <AppText size="caption" color="textSecondary">
          {formatDate(getDhakaDate(claim.createdAt))}
        </AppText>
      </UnitRow>
    </Card>
  );
}
