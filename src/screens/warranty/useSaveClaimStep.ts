import type {ClaimStep} from '@torit/domain';
import {useTranslation} from 'react-i18next';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationMutation} from '../../features/operationApi';

interface StepFields {
  status: ClaimStep;
  replacementUnitId?: string;
  replacementSerial?: string;
  replacementBranchId?: string;
}

export function useSaveClaimStep(claimId: string): (fields: StepFields) => Promise<void> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [commitOperation] = useCommitOperationMutation();
  return async fields => {
    const payload = {id: claimId, replacementUnitId: null, ...fields};
    await commitOperation({operationType: 'rma.transition', payload}).unwrap();
    showToast(t('warranty.detail.statusSaved'));
  };
}
