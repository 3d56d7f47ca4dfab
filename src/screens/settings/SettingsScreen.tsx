import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, Card, ListCard, ListRow, Screen} from '../../components';
import {useHasRole, useShopProfile} from '../../context/ShopProfileContext';
import type {RootScreenProps} from '../../navigation/types';
import {DisplayCard} from './components/DisplayCard';
import {OwnerSettings} from './components/OwnerSettings';
import {RoleBadges} from './components/RoleBadges';
import {SignOutSheet} from './components/SignOutSheet';

export function SettingsScreen({navigation}: RootScreenProps<'Settings'>): ReactNode {
  const {t} = useTranslation();
  const {staff, branch} = useShopProfile();
  const isOwner = useHasRole('owner');
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen title={t('settings.title')}>
      <ListCard icon="person-outline" title={staff.name} subtitle={staff.email}>
        <RoleBadges roles={staff.roles} />
        <Badge tone="neutral" icon="location-outline" label={branch.name} />
      </ListCard>
      <DisplayCard />
      <Card isList title={t('settings.thisPhone')}>
        <ListRow
          icon="print-outline"
          title={t('settings.printer')}
          onPress={() => navigation.navigate('PrinterSettings')}
        />
        <ListRow
          icon="sync-outline"
          title={t('sync.title')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </Card>
      {isOwner && <OwnerSettings />}
      <Button
        variant="secondary"
        icon="log-out-outline"
        label={t('settings.signOut.action')}
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}
