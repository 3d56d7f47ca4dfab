import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook} from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  fillColor?: string;
}

export function ProgressBar({label, fraction, fillColor}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`},
          fillColor !== undefined && {backgroundColor: fillColor},
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {overflow: 'hidden', borderRadius: 3, backgroundColor: colors.surfaceVariant},
  fill: {height: 6, borderRadius: 3, backgroundColor: colors.accentText},
}));
