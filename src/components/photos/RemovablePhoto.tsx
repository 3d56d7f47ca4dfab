import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PhotoDraft} from '../../services/photo.service';
import {MIN_TOUCH_SIZE} from '../../theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {PhotoThumbnail} from './PhotoThumbnail';
import {StoredPhoto} from './StoredPhoto';

interface RemovablePhotoProps {
  draft: PhotoDraft;
  label: string;
  onRemove(): void;
}

/** The button is below the tile, because a full touch target over it would cover its centre. */
export function RemovablePhoto({draft, label, onRemove}: RemovablePhotoProps): ReactNode {
  const {t} = useTranslation();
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
        <AppText size="small" isBold color="errorText" align="center">
          {t('common.remove')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
