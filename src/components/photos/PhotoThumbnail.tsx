import {useState, type ReactNode} from 'react';
import {Image, StyleSheet} from 'react-native';
import {createStylesHook} from '../../theme';
import {FullScreenModal} from '../FullScreenModal';
import {PhotoTile} from './PhotoTile';

interface PhotoThumbnailProps {
  label: string;
  jpegBase64: string;
}

/** A tile that opens its photo in full screen. */
export function PhotoThumbnail({label, jpegBase64}: PhotoThumbnailProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const source = {uri: `data:image/jpeg;base64,${jpegBase64}`};
  return (
    <>
      <PhotoTile label={label} onPress={() => setIsOpen(true)}>
        <Image source={source} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      </PhotoTile>
      {isOpen && (
        <FullScreenModal title={label} onClose={() => setIsOpen(false)}>
          <Image
            role="img"
            accessible
            aria-label={label}
            source={source}
            resizeMode="contain"
            style={styles.image}
          />
        </FullScreenModal>
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  image: {flex: 1, backgroundColor: colors.inverseSurface},
}));
