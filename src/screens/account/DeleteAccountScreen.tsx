import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, IconLine, Notice, OfflineNotice, Screen} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useIsConnected} from '../../hooks/useIsConnected';
import type {RootScreenProps} from '../../navigation/types';
import {DeleteAccountSheet} from './components/DeleteAccountSheet';

const DELETED_ITEMS = [
  {icon: 'document-text-outline', messageKey: 'account.records'},
  {icon: 'images-outline', messageKey: 'account.photos'},
  {icon: 'key-outline', messageKey: 'account.deletion.access'},
  {icon: 'phone-portrait-outline', messageKey: 'account.deletion.deviceCopies'},
  {icon: 'at-outline', messageKey: 'account.deletion.slug'},
] as const;

export function DeleteAccountScreen({navigation}: RootScreenProps<'DeleteAccount'>): ReactNode {
  const {t} = useTranslation();
  const {business} = useShopProfile();
  const isConnected = useIsConnected();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <>
          <OfflineNotice />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('account.deletion.exportFirst')}
            onPress={() => navigation.navigate('DataExport')}
          />
          <Button
            variant="danger"
            label={t('account.deletion.start')}
            isDisabled={!isConnected}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }>
      <Notice tone="error" message={t('account.deletion.warning', {businessName: business.name})} />
      <Card title={t('account.deletion.deletedTitle')}>
        {DELETED_ITEMS.map(({icon, messageKey}) => (
          <IconLine key={messageKey} icon={icon} iconColor="errorText" text={t(messageKey)} />
        ))}
      </Card>
      {isConfirming && <DeleteAccountSheet onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
