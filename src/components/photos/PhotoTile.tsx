import type {PropsWithChildren, ReactNode} from 'react';
import {createStylesHook, RADII} from '../../theme';
import {Touchable} from '../Touchable';

/** Three tiles fit in a card on a 360 dp screen. */
const TILE_SIZE = 92;

interface PhotoTileProps extends PropsWithChildren {
  /** Read by screen readers in place of `children`. */
  label: string;
  onPress(): void;
}

export function PhotoTile({label, onPress, children}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
