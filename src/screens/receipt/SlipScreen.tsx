import {hasRole} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Screen} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import type {RootScreenProps} from '../../navigation/types';
import {SLIP_DEFINITIONS} from '../../services/slips/registry';
import {DocumentScreen} from './DocumentScreen';

export function SlipScreen({route}: RootScreenProps<'Slip'>): ReactNode {
  const {t} = useTranslation();
  const {staff} = useShopProfile();
  const {screenTitleKey, allowedRoles} = SLIP_DEFINITIONS[route.params.documentType];
  const title = t(screenTitleKey);
  if (!allowedRoles.some(role => hasRole(staff.roles, role))) {
    return (
      <Screen title={title}>
        <Notice tone="error" message={t('errors.forbidden')} />
      </Screen>
    );
  }
  return <DocumentScreen title={title} {...route.params} />;
}
