import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KEYPAD_ROWS, type KeypadKey} from '../checkout/cashEntry';
import {useFormatters} from '../hooks/useFormatters';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface EntryKeysProps {
  hasDecimalPoint?: boolean;
  onKeyPress(key: KeypadKey): void;
}

function EntryKeysView({hasDecimalPoint = true, onKeyPress}: EntryKeysProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const styles = useStyles();
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('checkout.decimalPoint'),
    backspace: t('checkout.deleteDigit'),
  };
  return (
    <View style={styles.entryKeys}>
      {KEYPAD_ROWS.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map(key =>
            key === '.' && !hasDecimalPoint ? (
              <View key={key} style={[styles.key, styles.absentKey]} />
            ) : (
              <Touchable
                key={key}
                tapGroup="keypad"
                aria-label={labels[key]}
                onPress={() => onKeyPress(key)}
                style={styles.key}>
                {key === 'backspace' ? (
                  <Icon name="backspace-outline" size={24} color="textPrimary" />
                ) : (
                  <AppText size="title" isBold>
                    {formatDigits(key)}
                  </AppText>
                )}
              </Touchable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** The keypad's digits, decimal point and backspace. */
export const EntryKeys = memo(EntryKeysView);

interface PresetKeysProps {
  /** In poisha. The first is the exact amount. */
  amounts: number[];
  /** -1 while another amount is entered. */
  selectedIndex: number;
  onSelect(amountMinor: number): void;
}

function PresetKeysView({amounts, selectedIndex, onSelect}: PresetKeysProps): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('checkout.likelyAmounts')} style={styles.presetKeys}>
      {amounts.map((amountMinor, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={amountMinor}
            tapGroup="keypad"
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(amountMinor)}
            style={[styles.key, isSelected ? styles.selectedPresetKey : styles.presetKey]}>
            <AppText
              size="small"
              isBold={isSelected}
              color={isSelected ? 'textOnFill' : 'textPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {index === 0 ? t('checkout.exact') : formatPrice(amountMinor)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The keypad's column of likely amounts. */
export const PresetKeys = memo(PresetKeysView);

const useStyles = createStylesHook(colors => ({
  entryKeys: {flex: 1, gap: SPACING.xs},
  row: {flexGrow: 1, flexDirection: 'row', gap: SPACING.xs},
  key: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  absentKey: {opacity: 0},
  presetKeys: {width: '31%', gap: SPACING.xs},
  presetKey: {backgroundColor: colors.surfaceVariant},
  selectedPresetKey: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
}));
