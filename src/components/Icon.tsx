import {Ionicons, type IoniconsIconName} from '@react-native-vector-icons/ionicons/static';
import type {ReactNode} from 'react';
import {useTheme, type ColorName} from '../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers; the control or text beside it carries the meaning. */
export function Icon({name, size = 22, color = 'textSecondary'}: IconProps): ReactNode {
  const {colors} = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
