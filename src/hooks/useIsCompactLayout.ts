import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The height between the system bars, in dp, that the regular cash layout needs. */
const REGULAR_LAYOUT_HEIGHT = 730;
/** The part of that height which grows with the font scale. */
const TEXT_HEIGHT = 200;

/** Returns whether Checkout needs its compact layout to show a cash sale without scrolling. */
export function useIsCompactLayout(): boolean {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return height - top - bottom < REGULAR_LAYOUT_HEIGHT + TEXT_HEIGHT * (fontScale - 1);
}
