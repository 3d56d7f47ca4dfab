import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from '../../components';
import {createStylesHook} from '../../theme';

/** Restarting opens the session again, with the cart as the database holds it. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.restart'), onPress: resetErrorBoundary}}
      />
    </View>
  );
}

export function StorageFailureScreen({onRetry}: {onRetry(): void}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="lock-closed-outline"
        tone="warning"
        title={t('common.storageFailure.title')}
        message={t('common.storageFailure.message')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: {flex: 1, backgroundColor: colors.screenBackground},
}));
