import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import type {FirstCopy} from '../../../printing/firstCopy';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, type ColorName} from '../../../theme';

interface FirstCopyTogglesProps {
  value: FirstCopy;
  hasPrinter: boolean;
  onChange(value: FirstCopy): void;
}

/** A printer icon and "A4", of which at most one is on. Each is struck through while it is off. */
export function FirstCopyToggles({value, hasPrinter, onChange}: FirstCopyTogglesProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  // Without generic printers, every receipt opens on A4.
  const {supportsGenericPrinters} = usePlatform().printer;
  const getColor = (firstCopy: FirstCopy): ColorName =>
    firstCopy === value ? 'successText' : 'textSecondary';

  function renderToggle(firstCopy: FirstCopy, label: string, symbol: ReactNode): ReactNode {
    const isOn = firstCopy === value;
    return (
      <Touchable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onPress={() => onChange(isOn ? 'none' : firstCopy)}
        style={[styles.toggle, isOn && styles.enabledToggle]}>
        {symbol}
        {!isOn && <View style={styles.strikeLine} />}
      </Touchable>
    );
  }

  return (
    <>
      {hasPrinter &&
        renderToggle(
          'slip',
          t('checkout.printReceipt'),
          <Icon name="print-outline" size={24} color={getColor('slip')} />,
        )}
      {supportsGenericPrinters &&
        renderToggle(
          'a4',
          t('receipt.a4Invoice'),
          <AppText isBold color={getColor('a4')}>
            {t('receipt.formats.a4')}
          </AppText>,
        )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  toggle: {
    width: MIN_TOUCH_SIZE,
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
