import {zodResolver} from '@hookform/resolvers/zod';
import {createOptionalInputSchema, gatewayCredentialsSchema, type Gateway} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  DestructiveButton,
  FormSheet,
  FormTextField,
  OfflineNotice,
  SubmitButton,
} from '../../../components';
import {useSession} from '../../../context/SessionContext';
import {useShowToast} from '../../../context/ToastContext';
import {useLazyListCredentialStatusesQuery} from '../../../features/settingsApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsConnected} from '../../../hooks/useIsConnected';
import {
  deleteGatewayCredentials,
  saveGatewayCredentials,
} from '../../../services/gatewayCredentials.service';

const {accountId, apiSecret} = gatewayCredentialsSchema.shape;
const smsFormSchema = gatewayCredentialsSchema.extend({
  accountId: createOptionalInputSchema(accountId.unwrap()),
  apiSecret: createOptionalInputSchema(apiSecret.unwrap()),
});
const paymentFormSchema = smsFormSchema.extend({accountId: accountId.unwrap()});

interface CredentialsSheetProps {
  gateway: Gateway;
  isConfigured: boolean;
  onClose(): void;
}

/** The typed secrets exist only in this component's form, which is dropped when it closes. */
export function CredentialsSheet({
  gateway,
  isConfigured,
  onClose,
}: CredentialsSheetProps): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const showToast = useShowToast();
  const isConnected = useIsConnected();
  const [fetchStatuses] = useLazyListCredentialStatusesQuery();
  const gatewayType = gateway === 'sms' ? 'sms' : 'payment';
  const hasApiSecret = gatewayType === 'payment';
  const form = useForm({
    resolver: zodResolver(gatewayType === 'sms' ? smsFormSchema : paymentFormSchema),
    defaultValues: {accountId: '', apiKey: '', apiSecret: ''},
  });

  const saveAction = useAsyncAction(
    form.handleSubmit(async credentials => {
      await saveGatewayCredentials(session, gateway, credentials);
      await fetchStatuses();
      showToast(t('common.saved'));
      onClose();
    }),
  );

  async function removeCredentials(): Promise<void> {
    await deleteGatewayCredentials(session, gateway);
    await fetchStatuses();
    onClose();
  }

  return (
    <FormSheet
      title={t(`settings.gateways.names.${gateway}`)}
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <OfflineNotice />
          <SubmitButton
            action={saveAction}
            label={t(isConfigured ? 'settings.gateways.replace' : 'common.save')}
            isDisabled={!isConnected}
          />
        </>
      }>
      <AppText size="small" color="textSecondary">
        {t(`settings.gateways.${gatewayType}.purpose`)}
      </AppText>
      <FormTextField
        form={form}
        name="accountId"
        nextName="apiKey"
        inputType="literal"
        isOptional={gatewayType === 'sms'}
        hint={gatewayType === 'sms' ? t('settings.gateways.senderIdHint') : undefined}
        label={t(`settings.gateways.${gatewayType}.accountId`)}
      />
      <FormTextField
        form={form}
        name="apiKey"
        nextName={hasApiSecret ? 'apiSecret' : undefined}
        inputType="secret"
        label={t('settings.gateways.apiKey')}
      />
      {hasApiSecret && (
        <FormTextField
          isOptional
          form={form}
          name="apiSecret"
          inputType="secret"
          label={t('settings.gateways.apiSecret')}
        />
      )}
      {isConfigured && (
        <DestructiveButton
          label={t('common.remove')}
          confirmTitle={t('settings.gateways.removeTitle')}
          confirmMessage={t(`settings.gateways.${gatewayType}.removeMessage`)}
          confirmLabel={t('settings.confirmRemoval')}
          isDisabled={!isConnected}
          onConfirm={removeCredentials}
        />
      )}
    </FormSheet>
  );
}
