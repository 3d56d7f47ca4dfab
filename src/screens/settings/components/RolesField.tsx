import {ROLES, type NewStaff, type Role} from '@torit/domain';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Field, Notice, OptionCard} from '../../../components';

/** Keeps the order of `ROLES`, so that the same selection is always the same array. */
function toggleRole(roles: Role[], toggledRole: Role): Role[] {
  return ROLES.filter(role =>
    role === toggledRole ? !roles.includes(role) : roles.includes(role),
  );
}

export function RolesField({control}: {control: Control<NewStaff>}): ReactNode {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'roles'});
  return (
    <Field label={t('settings.staff.roles')}>
      <Column gap="sm">
        {/* Below the options, the error would be off screen on a small phone. */}
        {fieldState.invalid && <Notice tone="error" message={t('settings.staff.rolesRequired')} />}
        {ROLES.map(role => {
          const name = t(`labels.role.${role}`);
          const description = t(`settings.staff.roleDescriptions.${role}`);
          return (
            <OptionCard
              key={role}
              role="checkbox"
              label={`${name}: ${description}`}
              isSelected={field.value.includes(role)}
              onPress={() => field.onChange(toggleRole(field.value, role))}>
              <AppText isBold>{name}</AppText>
              <AppText size="small" color="textSecondary">
                {description}
              </AppText>
            </OptionCard>
          );
        })}
      </Column>
    </Field>
  );
}
