import {zodResolver} from '@hookform/resolvers/zod';
import {codeVerificationSchema, type SignInResult} from '@torit/domain';
import {useRef, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText, FormTextField, Screen, SubmitButton} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {usePreferences} from '../../context/PreferencesContext';
import {useShowToast} from '../../context/ToastContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';
import {requestSignInCode, verifySignInCode} from '../../session/signIn';
import {useEnterShop} from './useEnterShop';

const formSchema = codeVerificationSchema.pick({code: true});

export function VerifyCodeScreen({navigation, route}: AuthScreenProps<'VerifyCode'>): ReactNode {
  const {email, isNewShop} = route.params;
  const {t} = useTranslation();
  const platform = usePlatform();
  const {language} = usePreferences();
  const showToast = useShowToast();
  const enterShop = useEnterShop();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {code: ''}});
  // A code is single use, so its result is kept for a retry of the steps after it.
  const signInResult = useRef<SignInResult | null>(null);

  const submission = useAsyncAction(
    form.handleSubmit(async ({code}) => {
      signInResult.current ??= await verifySignInCode(platform, {email, code});
      // After Back, `replace` would remove the email screen.
      if (!navigation.isFocused()) {
        return;
      }
      const {token, memberships, deactivatedBusinessNames} = signInResult.current;
      const isDeactivated = deactivatedBusinessNames.length > 0;
      if (isNewShop || (memberships.length === 0 && !isDeactivated)) {
        navigation.replace('CreateBusiness', {token});
      } else if (memberships.length > 1 || isDeactivated) {
        navigation.replace('ChooseShop', signInResult.current);
      } else {
        await enterShop(token, memberships[0]);
      }
    }),
  );

  const codeRequest = useAsyncAction(async () => {
    await requestSignInCode(platform, {email, language});
    signInResult.current = null;
    showToast(t('auth.codeResent'));
  });

  return (
    <Screen
      title={t('auth.verifyTitle')}
      footer={<SubmitButton label={t('auth.signIn')} action={submission} />}>
      <AppText color="textSecondary">{t('auth.codeSent', {email})}</AppText>
      <FormTextField
        form={form}
        name="code"
        inputType="oneTimeCode"
        label={t('auth.code')}
        autoFocus
        onSubmitEditing={() => submission.runAction()}
      />
      <SubmitButton variant="text" label={t('auth.resendCode')} action={codeRequest} />
    </Screen>
  );
}
