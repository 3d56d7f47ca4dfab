import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, RADII} from '../theme';
import {Icon} from './Icon';

export function Logo(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.logo}>
      <Icon name="flash" size={40} color="textOnFill" />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  logo: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: colors.accentFill,
  },
}));
