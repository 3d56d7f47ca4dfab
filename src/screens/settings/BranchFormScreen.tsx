import {zodResolver} from '@hookform/resolvers/zod';
import {generateId, hasFieldChanges, pickChangedFields} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, ConfirmSheet, FormTextField, QueryScreen} from '../../components';
import {useCommitOperationMutation} from '../../features/operationApi';
import {useGetBranchDraftQuery} from '../../features/settingsApi';
import {useListBranchesQuery} from '../../features/shopApi';
import {useConfirmation} from '../../hooks/useConfirmation';
import type {RootScreenProps} from '../../navigation/types';
import type {BranchDraft} from '../../services/shop.service';
import {branchFormSchema, convertToFormValues, type BranchFields} from './branchForm';
import {SettingsForm} from './components/SettingsForm';
import {WalletQrCard} from './components/WalletQrCard';

interface BranchFormProps {
  title: string;
  /** Null for a new branch. */
  branchId: string | null;
  draft: BranchDraft;
}

function BranchForm({title, branchId, draft}: BranchFormProps): ReactNode {
  const {t} = useTranslation();
  const [commitOperation, {error}] = useCommitOperationMutation();
  const isCodeTaken = error?.code === 'branch_code_taken';
  const {data: branches = []} = useListBranchesQuery();
  const [confirmation, requestConfirmation] = useConfirmation();
  const [initialFields] = useState(draft.fields);
  const form = useForm({
    resolver: zodResolver(branchFormSchema),
    defaultValues: convertToFormValues(initialFields),
  });

  async function confirmName({name}: BranchFields): Promise<boolean> {
    const isRepeated =
      name !== initialFields.name &&
      branches.some(
        branch => branch.id !== branchId && branch.name.toLowerCase() === name.toLowerCase(),
      );
    return (
      !isRepeated ||
      requestConfirmation({
        title: t('inventory.confirmSave.title'),
        message: t('inventory.confirmSave.sameBranchName', {name}),
        confirmLabel: t('inventory.confirmSave.confirm'),
      })
    );
  }

  async function saveBranch(fields: BranchFields): Promise<void> {
    const changes = pickChangedFields(initialFields, fields);
    if (branchId === null) {
      await commitOperation({
        operationType: 'branch.create',
        payload: {id: generateId(), ...fields},
      }).unwrap();
    } else if (hasFieldChanges(changes)) {
      await commitOperation({
        operationType: 'branch.update',
        payload: {id: branchId, changes},
      }).unwrap();
    }
  }

  return (
    <SettingsForm title={title} form={form} confirmSave={confirmName} onSave={saveBranch}>
      <Card>
        <FormTextField form={form} name="name" nextName="address" label={t('auth.branchName')} />
        <FormTextField
          form={form}
          name="address"
          inputType="address"
          label={t('auth.branchAddress')}
          hint={t('auth.branchAddressHint')}
        />
        <FormTextField
          form={form}
          name="phone"
          inputType="phone"
          isOptional
          label={t('receipt.settings.phone')}
        />
        <FormTextField
          form={form}
          name="code"
          inputType="code"
          readOnly={draft.isCodeLocked}
          submitErrorMessage={isCodeTaken ? t('errors.branch_code_taken') : undefined}
          label={t('settings.branches.code')}
          hint={t(
            draft.isCodeLocked ? 'settings.branches.codeLocked' : 'settings.branches.codeHint',
          )}
        />
      </Card>
      <WalletQrCard form={form} method="walletA" />
      <WalletQrCard form={form} method="walletB" />
      {confirmation && <ConfirmSheet {...confirmation} />}
    </SettingsForm>
  );
}

export function BranchFormScreen({route}: RootScreenProps<'BranchForm'>): ReactNode {
  const {t} = useTranslation();
  const branchId = route.params?.branchId ?? null;
  const draftQuery = useGetBranchDraftQuery(branchId);
  const title = t(branchId === null ? 'settings.branches.add' : 'settings.branches.edit');
  return (
    <QueryScreen query={draftQuery} title={title}>
      {draft => <BranchForm title={title} branchId={branchId} draft={draft} />}
    </QueryScreen>
  );
}
