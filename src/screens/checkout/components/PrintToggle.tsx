import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Touchable} from '../../../components';
import {createStylesHook, RADII} from '../../../theme';

interface PrintToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A printer icon that is struck through while it is off. */
export function PrintToggle({isOn, onChange}: PrintToggleProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={t('checkout.printReceipt')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[styles.toggle, isOn && styles.enabledToggle]}>
      <Icon name="print-outline" size={24} color={isOn ? 'successText' : 'textSecondary'} />
      {!isOn && <View style={styles.strikeLine} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  toggle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceVariant,
  },
  enabledToggle: {backgroundColor: colors.successTint},
  strikeLine: {
    position: 'absolute',
    width: 34,
    height: 2,
    transform: [{rotate: '45deg'}],
    backgroundColor: colors.textSecondary,
  },
}));
