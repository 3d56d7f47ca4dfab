import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useLoadPhotoQuery} from '../../features/photoApi';
import {convertToAppError} from '../../services/appError';
import {useTheme} from '../../theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {PhotoThumbnail} from './PhotoThumbnail';
import {PhotoTile} from './PhotoTile';

interface StoredPhotoProps {
  photoId: string;
  label: string;
}

function getFailureMessageKey(
  error: unknown,
): 'common.needsConnection' | 'photos.notUploaded' | 'common.retry' {
  switch (convertToAppError(error).code) {
    case 'needs_connection':
      return 'common.needsConnection';
    case 'not_found':
      return 'photos.notUploaded';
    default:
      return 'common.retry';
  }
}

/** The thumbnail of a saved photo. A failed download is retried on a tap and after each sync. */
export function StoredPhoto({photoId, label}: StoredPhotoProps): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {syncEngine} = useSession();
  const {currentData: jpegBase64, error, isError, refetch} = useLoadPhotoQuery(photoId);

  useEffect(() => {
    if (!isError) {
      return undefined;
    }
    return syncEngine.subscribeToEvents(event => {
      if (event.type === 'succeeded') {
        void refetch();
      }
    });
  }, [isError, refetch, syncEngine]);

  if (jpegBase64) {
    return <PhotoThumbnail label={label} jpegBase64={jpegBase64} />;
  }
  const statusMessage = t(isError ? getFailureMessageKey(error) : 'common.loading');
  return (
    <PhotoTile label={`${label}: ${statusMessage}`} onPress={refetch}>
      {isError ? (
        <>
          <Icon name="cloud-offline-outline" />
          <AppText size="caption" color="textSecondary" align="center">
            {statusMessage}
          </AppText>
        </>
      ) : (
        <ActivityIndicator color={colors.accentText} />
      )}
    </PhotoTile>
  );
}
