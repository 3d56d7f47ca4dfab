import {zodResolver} from '@hookform/resolvers/zod';
import {generateId, LIMITS, noteSchema} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  Card,
  DiscardGuard,
  FormTextField,
  QueryView,
  ScanButton,
  Screen,
  SubmitButton,
  TextField,
} from '../../components';
import {FormPhotoField} from '../../components/photos';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationWithPhotosMutation} from '../../features/photoApi';
import {useFindClaimCandidatesQuery} from '../../features/warrantyApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {RootScreenProps} from '../../navigation/types';
import {listPhotoIds, photoDraftsSchema} from '../../services/photo.service';
import {ClaimCandidates} from './components/ClaimCandidates';

const formSchema = z.object({fault: noteSchema, photos: photoDraftsSchema});

export function ClaimIntakeScreen({route, navigation}: RootScreenProps<'ClaimIntake'>): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {branch} = useShopProfile();
  const [commitOperationWithPhotos] = useCommitOperationWithPhotosMutation();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {fault: '', photos: []}});
  const [serialText, setSerialText] = useState(route.params?.serial ?? '');
  const candidatesQuery = useFindClaimCandidatesQuery(serialText);
  const unit = candidatesQuery.data?.length === 1 ? candidatesQuery.data[0].unit : null;
  const claimTarget =
    unit?.status === 'sold' && unit.currentSaleId !== null
      ? {stockUnitId: unit.id, saleId: unit.currentSaleId}
      : null;

  const submission = useAsyncAction(
    form.handleSubmit(async ({fault, photos}) => {
      if (!claimTarget) {
        return;
      }
      const id = generateId();
      const payload = {
        ...claimTarget,
        id,
        branchId: branch.id,
        fault,
        photoIds: listPhotoIds(photos),
      };
      await commitOperationWithPhotos({
        operation: {operationType: 'rma.create', payload},
        photosByType: {claim: photos},
      }).unwrap();
      showToast(t('warranty.intake.saved'));
      if (navigation.isFocused()) {
        navigation.replace('ClaimDetail', {claimId: id});
      }
    }),
  );

  return (
    <Screen
      title={t('warranty.newClaim')}
      footer={
        <SubmitButton
          label={t('warranty.intake.save')}
          isDisabled={!claimTarget}
          action={submission}
        />
      }>
      <TextField
        inputType="code"
        label={t('warranty.intake.serial')}
        hint={unit ? undefined : t('warranty.intake.serialHint')}
        maxLength={LIMITS.nameLength}
        value={serialText}
        onChangeText={setSerialText}
        trailing={<ScanButton label={t('common.camera.scan')} onScan={setSerialText} />}
      />
      {serialText.trim() !== '' && (
        <QueryView query={candidatesQuery}>
          {candidates => <ClaimCandidates candidates={candidates} onSelect={setSerialText} />}
        </QueryView>
      )}
      {claimTarget && (
        <Card>
          <FormTextField
            form={form}
            name="fault"
            inputType="note"
            label={t('warranty.fault')}
            hint={t('warranty.intake.faultHint')}
          />
          <FormPhotoField form={form} name="photos" label={t('photos.title')} isOptional />
        </Card>
      )}
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !submission.isPending} />
    </Screen>
  );
}
