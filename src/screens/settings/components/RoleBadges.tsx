import type {Role} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';

export function RoleBadges({roles}: {roles: Role[]}): ReactNode {
  const {t} = useTranslation();
  return roles.map(role => <Badge key={role} tone="accent" label={t(`labels.role.${role}`)} />);
}
