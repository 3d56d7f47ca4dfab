import {
  getRestockStatus,
  selectRefundedLineClaims,
  selectUnitClaims,
  type RmaClaim,
  type SaleLine,
  type StockUnit,
} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface OpenClaimNoticesProps {
  /** The units that a void or return takes back. */
  units: StockUnit[];
  openClaims: RmaClaim[];
  isFaulty?: boolean;
}

/** Names each claim that will be closed, and says where its unit goes. */
export function OpenClaimNotices({
  units,
  openClaims,
  isFaulty = false,
}: OpenClaimNoticesProps): ReactNode {
  const {t} = useTranslation();
  return units.flatMap(unit =>
    selectUnitClaims(openClaims, unit.id).map(claim => (
      <Notice
        key={claim.id}
        tone="warning"
        icon="construct-outline"
        message={t(`history.openClaim.${getRestockStatus(unit, isFaulty)}`, {
          serial: unit.serial,
          fault: claim.fault,
          status: t(`labels.claimStatus.${claim.status}`),
        })}
      />
    )),
  );
}

interface LineClaimNoticesProps {
  line: SaleLine;
  refundedQty: number;
  openClaims: RmaClaim[];
}

/** Like `OpenClaimNotices`, for a line that has no unit. */
export function LineClaimNotices({
  line,
  refundedQty,
  openClaims,
}: LineClaimNoticesProps): ReactNode {
  const {t} = useTranslation();
  const name = useFormatters().formatModelName(line);
  return selectRefundedLineClaims(openClaims, line, refundedQty).map(({id, fault, status}) => (
    <Notice
      key={id}
      tone="warning"
      icon="construct-outline"
      message={t('warranty.closedByRefund', {
        name,
        fault,
        status: t(`labels.claimStatus.${status}`),
      })}
    />
  ));
}
