import {zodResolver} from '@hookform/resolvers/zod';
import {
  hasFieldChanges,
  newStaffSchema,
  pickChangedFields,
  type NewStaff,
  type Staff,
} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card, FormTextField, QueryScreen} from '../../components';
import {useAddStaffMutation, useUpdateStaffMutation} from '../../features/settingsApi';
import {useListStaffQuery} from '../../features/shopApi';
import type {RootScreenProps} from '../../navigation/types';
import {RolesField} from './components/RolesField';
import {SettingsForm} from './components/SettingsForm';
import {StaffActivation} from './components/StaffActivation';

const EMPTY_FIELDS: NewStaff = {name: '', email: '', roles: []};

interface StaffFormProps {
  title: string;
  /** Undefined for a new staff member. */
  staff: Staff | undefined;
}

function StaffForm({title, staff}: StaffFormProps): ReactNode {
  const {t} = useTranslation();
  const [addStaff, {error}] = useAddStaffMutation();
  const [updateStaff] = useUpdateStaffMutation();
  const isEmailTaken = error?.code === 'staff_email_taken';
  const [initialFields] = useState<NewStaff>(staff ?? EMPTY_FIELDS);
  const form = useForm({resolver: zodResolver(newStaffSchema), defaultValues: initialFields});

  async function saveStaff({name, email, roles}: NewStaff): Promise<void> {
    const changes = pickChangedFields(initialFields, {name, roles});
    if (!staff) {
      await addStaff({name, email, roles}).unwrap();
    } else if (hasFieldChanges(changes)) {
      await updateStaff({staffId: staff.id, changes}).unwrap();
    }
  }

  return (
    <SettingsForm needsConnection title={title} form={form} onSave={saveStaff}>
      <Card>
        <FormTextField
          form={form}
          name="name"
          nextName={staff ? undefined : 'email'}
          label={t('settings.staff.name')}
        />
        <FormTextField
          form={form}
          name="email"
          inputType="email"
          autoComplete="off"
          readOnly={staff !== undefined}
          submitErrorMessage={isEmailTaken ? t('errors.staff_email_taken') : undefined}
          label={t('auth.email')}
          hint={t(staff ? 'settings.staff.emailLocked' : 'settings.staff.emailHint')}
        />
      </Card>
      <RolesField control={form.control} />
      {staff && <StaffActivation staff={staff} />}
    </SettingsForm>
  );
}

export function StaffFormScreen({route}: RootScreenProps<'StaffForm'>): ReactNode {
  const {t} = useTranslation();
  const staffId = route.params?.staffId;
  const staffQuery = useListStaffQuery();
  const title = t(staffId ? 'settings.staff.edit' : 'settings.staff.add');
  return (
    <QueryScreen query={staffQuery} title={title}>
      {staffMembers => (
        <StaffForm title={title} staff={staffMembers.find(({id}) => id === staffId)} />
      )}
    </QueryScreen>
  );
}
