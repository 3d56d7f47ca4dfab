import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../context/PlatformContext';
import {useCameraPermission} from '../hooks/useCameraPermission';
import {DARK_COLORS, SPACING} from '../theme';
import {EmptyState} from './EmptyState';
import {FullScreenModal} from './FullScreenModal';

interface CameraModalProps {
  title: string;
  /** Says what the user can do without the permission. */
  deniedMessage: string;
  renderCamera(onError: () => void): ReactNode;
  /** Shown below the camera while it runs. */
  controls: ReactNode;
  onClose(): void;
}

/** A full-screen camera that requests its permission and explains a denial or a failure. */
export function CameraModal({
  title,
  deniedMessage,
  renderCamera,
  controls,
  onClose,
}: CameraModalProps): ReactNode {
  const {t} = useTranslation();
  const platform = usePlatform();
  const permission = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  return (
    <FullScreenModal title={title} onClose={onClose}>
      {permission === 'denied' && (
        <EmptyState
          icon="camera-outline"
          tone="warning"
          title={t('common.camera.deniedTitle')}
          message={deniedMessage}
          action={{label: t('common.camera.openSettings'), onPress: platform.openAppSettings}}
        />
      )}
      {permission === 'granted' && hasFailed && (
        <EmptyState
          icon="camera-outline"
          tone="error"
          title={t('common.camera.failedTitle')}
          message={t('common.camera.failedMessage')}
          action={{label: t('common.retry'), onPress: () => setHasFailed(false)}}
        />
      )}
      {permission === 'granted' && !hasFailed && (
        <>
          <View style={styles.viewfinder}>{renderCamera(handleError)}</View>
          <View style={styles.controls}>{controls}</View>
        </>
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewfinder: {flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.surfaceVariant},
  controls: {gap: SPACING.sm, padding: SPACING.lg},
});
