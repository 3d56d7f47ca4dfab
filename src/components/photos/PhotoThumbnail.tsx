import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, Modal, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '../../theme';
import {IconButton} from '../IconButton';
import {ScreenHeader} from '../ScreenHeader';
import {PhotoTile} from './PhotoTile';

interface PhotoThumbnailProps {
  label: string;
  jpegBase64: string;
}

/** A tile that opens its photo in full screen. */
export function PhotoThumbnail({label, jpegBase64}: PhotoThumbnailProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  const closeViewer = (): void => setIsOpen(false);
  const source = {uri: `data:image/jpeg;base64,${jpegBase64}`};
  return (
    <>
      <PhotoTile label={label} onPress={() => setIsOpen(true)}>
        <Image source={source} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      </PhotoTile>
      {isOpen && (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={closeViewer}>
          <View style={[styles.viewer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
            <ScreenHeader
              title={label}
              actions={<IconButton icon="close" label={t('common.close')} onPress={closeViewer} />}
            />
            <Image
              role="img"
              accessible
              aria-label={label}
              source={source}
              resizeMode="contain"
              style={styles.image}
            />
          </View>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  viewer: {flex: 1, backgroundColor: colors.surface},
  image: {flex: 1, backgroundColor: colors.inverseSurface},
}));
