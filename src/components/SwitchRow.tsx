import type {ReactNode} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../theme';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row toggles, because the switch alone is a small touch target. */
export function SwitchRow({label, hint, value, onChange}: SwitchRowProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}>
      <ListRow
        title={label}
        subtitle={hint}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch
              value={value}
              trackColor={{false: colors.inactiveTrack, true: colors.accentFill}}
              thumbColor={colors.textOnFill}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
