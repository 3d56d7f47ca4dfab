import type {PropsWithChildren, ReactNode} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DiscardGuard, OfflineNotice, Screen, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsConnected} from '../../../hooks/useIsConnected';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

interface SettingsFormProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  needsConnection?: boolean;
  /** Resolves to false to keep the form open without saving. */
  confirmSave?(values: Output): Promise<boolean>;
  onSave(values: Output): Promise<void>;
}

/** A screen with a Save button, which goes back once `onSave` succeeds. */
export function SettingsForm<Values extends FieldValues, Output>({
  title,
  form,
  needsConnection = false,
  confirmSave,
  onSave,
  children,
}: SettingsFormProps<Values, Output>): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const isConnected = useIsConnected();
  const {isDirty} = useFormState({control: form.control});
  const saveAction = useAsyncAction(
    form.handleSubmit(async values => {
      if (confirmSave && !(await confirmSave(values))) {
        return;
      }
      await onSave(values);
      showToast(t('common.saved'));
      // The user may have left during the save, or given up the role that this screen needs.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {needsConnection && <OfflineNotice />}
          <SubmitButton
            action={saveAction}
            label={t('common.save')}
            isDisabled={needsConnection && !isConnected}
          />
        </>
      }>
      {children}
      <DiscardGuard hasUnsavedInput={isDirty && !saveAction.isPending} />
    </Screen>
  );
}
