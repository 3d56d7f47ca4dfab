import {zodResolver} from '@hookform/resolvers/zod';
import {codeRequestSchema} from '@torit/domain';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Column,
  FormTextField,
  LanguageSwitch,
  Logo,
  Notice,
  Screen,
  SubmitButton,
} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {usePreferences} from '../../context/PreferencesContext';
import type {SignOutReason} from '../../features/sessionController';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';
import {requestSignInCode} from '../../session/signIn';
import {SPACING} from '../../theme';

const formSchema = codeRequestSchema.pick({email: true});

interface SignInScreenProps extends AuthScreenProps<'SignIn'> {
  signOutReason: SignOutReason | null;
}

export function SignInScreen({navigation, signOutReason}: SignInScreenProps): ReactNode {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {language} = usePreferences();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {email: ''}});

  function submitEmail({isNewShop}: {isNewShop: boolean}): Promise<void> {
    return form.handleSubmit(async ({email}) => {
      await requestSignInCode(platform, {email, language});
      navigation.navigate('VerifyCode', {email, isNewShop});
    })();
  }
  const submission = useAsyncAction(() => submitEmail({isNewShop: false}));
  const newShopSubmission = useAsyncAction(() => submitEmail({isNewShop: true}));

  return (
    <Screen
      footer={
        <>
          <SubmitButton
            label={t('auth.sendCode')}
            action={submission}
            isDisabled={newShopSubmission.isPending}
          />
          <SubmitButton
            variant="text"
            label={t('auth.openNewShop')}
            action={newShopSubmission}
            isDisabled={submission.isPending}
          />
        </>
      }>
      <Column style={styles.languageSwitch}>
        <LanguageSwitch />
      </Column>
      <Column gap="sm" style={styles.introduction}>
        <Logo />
        <AppText role="heading" size="display" isBold>
          {t('common.appName')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('auth.tagline')}
        </AppText>
      </Column>
      {signOutReason === 'unauthorized' && (
        <Notice tone="warning" message={t('auth.sessionEnded')} />
      )}
      {signOutReason === 'device_signed_out' && (
        <Notice tone="warning" message={t('auth.deviceSignedOut')} />
      )}
      {signOutReason === 'business_deleted' && (
        <Notice tone="neutral" message={t('auth.shopDeleted')} />
      )}
      <FormTextField
        form={form}
        name="email"
        inputType="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        returnKeyType="send"
        onSubmitEditing={() => submission.runAction()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  languageSwitch: {alignSelf: 'flex-end', minWidth: 168, marginTop: SPACING.sm},
  introduction: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg},
});
