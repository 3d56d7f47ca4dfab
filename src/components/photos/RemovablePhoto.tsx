import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PhotoDraft} from '../../services/photo.service';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';
import {PhotoThumbnail} from './PhotoThumbnail';
import {StoredPhoto} from './StoredPhoto';

interface RemovablePhotoProps {
  draft: PhotoDraft;
  label: string;
  onRemove(): void;
}

export function RemovablePhoto({draft, label, onRemove}: RemovablePhotoProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View>
      {draft.jpegBase64 === null ? (
        <StoredPhoto photoId={draft.id} label={label} />
      ) : (
        <PhotoThumbnail jpegBase64={draft.jpegBase64} label={label} />
      )}
      <Touchable
        aria-label={t('photos.removePhoto', {label})}
        onPress={onRemove}
        style={styles.touchTarget}>
        <View style={styles.iconCircle}>
          <Icon name="close" size={18} color="inverseText" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  iconCircle: {
    padding: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.inverseSurface,
  },
}));
