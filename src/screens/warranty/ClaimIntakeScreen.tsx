import {zodResolver} from '@hookform/resolvers/zod';
import {generateId, isWarrantyValid, LIMITS, type ClaimSubject} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  DiscardGuard,
  QueryView,
  ScanButton,
  Screen,
  SegmentedControl,
  SubmitButton,
  TextField,
} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useShowToast} from '../../context/ToastContext';
import {useCommitOperationWithPhotosMutation} from '../../features/photoApi';
import {useFindClaimCandidatesQuery} from '../../features/warrantyApi';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDhakaDate} from '../../hooks/useDhakaDate';
import type {RootScreenProps} from '../../navigation/types';
import {listPhotoIds} from '../../services/photo.service';
import {deviceFormSchema, faultFormSchema} from './claimForms';
import {ClaimCandidates} from './components/ClaimCandidates';
import {FaultCard} from './components/FaultCard';
import {OutsideDeviceCard} from './components/OutsideDeviceCard';
import {SaleLinePicker} from './components/SaleLinePicker';
import {useLineSelection} from './useLineSelection';

/** How the claimed goods are identified. */
const INTAKE_MODES = ['serial', 'receipt', 'outside'] as const;
type IntakeMode = (typeof INTAKE_MODES)[number];

export function ClaimIntakeScreen({route, navigation}: RootScreenProps<'ClaimIntake'>): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const {branch} = useShopProfile();
  const currentDate = useDhakaDate();
  const [commitOperationWithPhotos] = useCommitOperationWithPhotosMutation();
  const faultForm = useForm({
    resolver: zodResolver(faultFormSchema),
    defaultValues: {fault: '', photos: [], chargeMinor: ''},
  });
  const deviceForm = useForm({
    resolver: zodResolver(deviceFormSchema),
    defaultValues: {deviceName: '', deviceSerial: '', customerName: '', customerPhone: ''},
  });
  const isDirty = [faultForm.formState.isDirty, deviceForm.formState.isDirty].includes(true);
  const [mode, setMode] = useState<IntakeMode>(route.params?.saleId ? 'receipt' : 'serial');
  const lineSelection = useLineSelection(route.params);
  const [serialText, setSerialText] = useState(route.params?.serial ?? '');
  const candidatesQuery = useFindClaimCandidatesQuery(serialText);
  const unit = candidatesQuery.data?.length === 1 ? candidatesQuery.data[0].unit : null;
  const unitSubject =
    unit?.status === 'sold' && unit.currentSaleId !== null
      ? {stockUnitId: unit.id, serial: unit.serial, saleId: unit.currentSaleId}
      : null;
  const {soldSubject, warrantyUntil = null} = {
    serial: {soldSubject: unitSubject, warrantyUntil: unit?.warrantyUntil},
    receipt: {
      soldSubject: lineSelection.subject,
      warrantyUntil: lineSelection.selectedLine?.line.warrantyUntil,
    },
    outside: {soldSubject: null, warrantyUntil: null},
  }[mode];
  const hasSubject = mode === 'outside' || soldSubject !== null;

  function changeMode(nextMode: IntakeMode): void {
    const isSerialUnknown = candidatesQuery.data?.length === 0;
    if (nextMode === 'outside' && isSerialUnknown && deviceForm.getValues('deviceSerial') === '') {
      deviceForm.setValue('deviceSerial', serialText);
    }
    setMode(nextMode);
  }

  function saveClaim(subject: ClaimSubject): Promise<void> {
    const submitFaultForm = faultForm.handleSubmit(async ({photos, ...fields}) => {
      const id = generateId();
      const photoIds = listPhotoIds(photos);
      const payload = {...subject, ...fields, id, branchId: branch.id, photoIds};
      await commitOperationWithPhotos({
        operation: {operationType: 'rma.create', payload},
        photosByType: {claim: photos},
      }).unwrap();
      showToast(t('warranty.intake.saved'));
      if (navigation.isFocused()) {
        navigation.replace('ClaimDetail', {claimId: id});
      }
    });
    return submitFaultForm();
  }

  const submission = useAsyncAction(() =>
    soldSubject ? saveClaim(soldSubject) : deviceForm.handleSubmit(saveClaim)(),
  );

  return (
    <Screen
      title={t('warranty.newClaim')}
      footer={
        <SubmitButton
          label={t('warranty.intake.save')}
          isDisabled={!hasSubject}
          action={submission}
        />
      }>
      <SegmentedControl
        label={t('warranty.intake.mode')}
        options={INTAKE_MODES.map(value => ({value, label: t(`warranty.intake.modes.${value}`)}))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'serial' && (
        <TextField
          inputType="code"
          label={t('warranty.intake.serial')}
          hint={unit ? undefined : t('warranty.intake.serialHint')}
          maxLength={LIMITS.nameLength}
          value={serialText}
          onChangeText={setSerialText}
          trailing={<ScanButton label={t('common.camera.scan')} onScan={setSerialText} />}
        />
      )}
      {mode === 'serial' && serialText.trim() !== '' && (
        <QueryView query={candidatesQuery}>
          {candidates => <ClaimCandidates candidates={candidates} onSelect={setSerialText} />}
        </QueryView>
      )}
      {mode === 'receipt' && <SaleLinePicker selection={lineSelection} />}
      {mode === 'outside' && <OutsideDeviceCard form={deviceForm} />}
      {hasSubject && (
        <FaultCard form={faultForm} isPaidRepair={!isWarrantyValid(warrantyUntil, currentDate)} />
      )}
      <DiscardGuard hasUnsavedInput={isDirty && !submission.isPending} />
    </Screen>
  );
}
