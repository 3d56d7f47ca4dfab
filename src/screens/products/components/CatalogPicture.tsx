import type {ProductCategory} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getCategoryIcon, IconBox} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {useIsConnected} from '../../../hooks/useIsConnected';
import {RADII} from '../../../theme';

interface CatalogPictureProps {
  /** A path on the API server. */
  photoUrl: string | undefined;
  category: ProductCategory;
  size: number;
}

/** Shows the category's icon unless the picture has loaded, from the server or the system's cache. */
export function CatalogPicture({photoUrl, category, size}: CatalogPictureProps): ReactNode {
  const {apiBaseUrl} = usePlatform();
  const isConnected = useIsConnected();
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View aria-hidden style={{width: size, height: size}}>
      {!isLoaded && <IconBox icon={getCategoryIcon(category)} size={size} />}
      {photoUrl !== undefined && (
        <Image
          // A new key repeats a failed download after reconnecting.
          key={String(isConnected)}
          source={{uri: apiBaseUrl + photoUrl}}
          resizeMode="contain"
          onLoad={() => setIsLoaded(true)}
          onError={() => setIsLoaded(false)}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: {borderRadius: RADII.button},
});
