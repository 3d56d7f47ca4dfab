import {useWindowDimensions} from 'react-native';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme';

/** Returns the width between the screen's margins. */
export function usePreviewWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}
