import {slugSchema} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, OfflineNotice, Sheet, SubmitButton, TextField} from '../../../components';
import {useSessionController} from '../../../context/SessionContext';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useDeleteAccountMutation} from '../../../features/settingsApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsConnected} from '../../../hooks/useIsConnected';

export function DeleteAccountSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const {business} = useShopProfile();
  const sessionController = useSessionController();
  const isConnected = useIsConnected();
  const [deleteAccount] = useDeleteAccountMutation();
  const [typedSlug, setTypedSlug] = useState('');
  const isConfirmed = slugSchema.safeParse(typedSlug).data === business.slug;

  // After a lost response, a retry or the next sync gets 410, on which the controller wipes too.
  const deletion = useAsyncAction(async () => {
    await deleteAccount().unwrap();
    await sessionController.signOut('business_deleted');
  });

  return (
    <Sheet
      title={t('account.deletion.confirmTitle', {businessName: business.name})}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice />
          <SubmitButton
            variant="danger"
            action={deletion}
            label={t('account.deletion.confirm')}
            isDisabled={!isConnected || !isConfirmed}
          />
        </>
      }>
      <AppText>{t('account.deletion.confirmMessage')}</AppText>
      <AppText isBold>{business.slug}</AppText>
      <TextField
        inputType="literal"
        label={t('auth.slug')}
        value={typedSlug}
        onChangeText={setTypedSlug}
      />
    </Sheet>
  );
}
