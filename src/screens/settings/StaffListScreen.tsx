import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, ListCard, OfflineNotice, QueryView, Screen} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useListStaffQuery} from '../../features/shopApi';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {RootScreenProps} from '../../navigation/types';
import {RoleBadges} from './components/RoleBadges';

export function StaffListScreen({navigation}: RootScreenProps<'StaffList'>): ReactNode {
  const {t} = useTranslation();
  const isConnected = useIsConnected();
  const signedInStaffId = useShopProfile().staff.id;
  const staffQuery = useListStaffQuery();

  return (
    <Screen
      title={t('settings.staff.title')}
      footer={
        <>
          <OfflineNotice />
          <Button
            icon="add"
            label={t('settings.staff.add')}
            isDisabled={!isConnected}
            onPress={() => navigation.navigate('StaffForm')}
          />
        </>
      }>
      <QueryView query={staffQuery}>
        {staffMembers =>
          staffMembers.map(({id, name, email, roles, active}) => (
            <ListCard
              key={id}
              icon="person-outline"
              iconTone={active ? 'accent' : 'neutral'}
              title={name}
              subtitle={email}
              onPress={() => navigation.navigate('StaffForm', {staffId: id})}>
              {active ? (
                <RoleBadges roles={roles} />
              ) : (
                <Badge tone="neutral" label={t('settings.staff.deactivated')} />
              )}
              {id === signedInStaffId && <Badge tone="success" label={t('settings.staff.you')} />}
            </ListCard>
          ))
        }
      </QueryView>
    </Screen>
  );
}
