import {getUnpaidCharge, isChargePaid, type ClaimStep} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ErrorNotice, Notice} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ClaimRecord} from '../../../services/rmaClaim.service';
import {useSaveClaimStep} from '../useSaveClaimStep';
import {BulkReplacementSheet} from './BulkReplacementSheet';
import {ChargeSheet} from './ChargeSheet';
import {ReplacementSheet} from './ReplacementSheet';

interface ClaimStepSheetProps {
  record: ClaimRecord;
  step: Exclude<ClaimStep, 'diagnosing'>;
  onClose(): void;
}

/** Confirms a step, and asks for the replacement or the charge that it needs. */
export function ClaimStepSheet({record, step, onClose}: ClaimStepSheetProps): ReactNode {
  const {claim, product} = record;
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const {branch} = useShopProfile();
  const saveStep = useSaveClaimStep(claim.id);
  const submission = useAsyncAction(saveStep);
  const unpaidMinor = getUnpaidCharge(claim);

  if (step === 'replaced') {
    if (!product) {
      return null;
    }
    return claim.stockUnitId === null ? (
      <BulkReplacementSheet
        record={record}
        productId={product.id}
        onConfirm={() => saveStep({status: step, replacementBranchId: branch.id})}
        onClose={onClose}
      />
    ) : (
      <ReplacementSheet
        record={record}
        productId={product.id}
        isBusy={submission.isPending}
        error={submission.error}
        onConfirm={({id, serial}) =>
          submission.runAction({status: step, replacementUnitId: id, replacementSerial: serial})
        }
        onClose={onClose}
      />
    );
  }
  if (step === 'repaired' && claim.isPaidRepair && !isChargePaid(claim)) {
    return (
      <ChargeSheet
        claim={claim}
        title={t('warranty.confirmTitles.repaired')}
        submitLabel={t('warranty.detail.confirm')}
        onSaved={() => saveStep({status: step})}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={t(`warranty.confirmTitles.${step}`)}
      message={t('warranty.detail.irreversible')}
      confirmLabel={t('warranty.detail.confirm')}
      isDestructive={step === 'rejected'}
      isBusy={submission.isPending}
      onConfirm={() => submission.runAction({status: step})}
      onCancel={onClose}>
      {unpaidMinor > 0 && (step === 'rejected' || step === 'returned_to_customer') && (
        <Notice
          tone="warning"
          message={t(`warranty.charge.warnings.${step}`, {amount: formatPrice(unpaidMinor)})}
        />
      )}
      <ErrorNotice error={submission.error} />
    </ConfirmSheet>
  );
}
