import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KEYPAD_ROWS, type KeypadKey} from '../../../checkout/cashEntry';
import {AppText, Column, Icon, Row, Touchable, type ChoiceProps} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStylesHook, MIN_TOUCH_SIZE, RADII} from '../../../theme';

interface KeypadProps {
  /** Shown as a fourth column, which saves the height of a row of chips. */
  presets?: ChoiceProps<number>;
  onKeyPress(key: KeypadKey): void;
}

function EntryKey({value, onPress}: {value: KeypadKey; onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const styles = useStyles();
  const labels: Partial<Record<KeypadKey, string>> = {
    '.': t('checkout.decimalPoint'),
    backspace: t('checkout.deleteDigit'),
  };
  return (
    <Touchable tapGroup="keypad" aria-label={labels[value]} onPress={onPress} style={styles.key}>
      {value === 'backspace' ? (
        <Icon name="backspace-outline" size={24} color="textPrimary" />
      ) : (
        <AppText size="title" isBold>
          {formatDigits(value)}
        </AppText>
      )}
    </Touchable>
  );
}

function PresetKeys({label, options, value, onChange}: ChoiceProps<number>): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="xs" style={styles.presetKeys}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            tapGroup="keypad"
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.key, isSelected ? styles.selectedPresetKey : styles.presetKey]}>
            <AppText
              size="small"
              isBold={isSelected}
              color={isSelected ? 'textOnFill' : 'textPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Column>
  );
}

/** The cash keypad. Its rows grow to fill the height that is left. */
export function Keypad({presets, onKeyPress}: KeypadProps): ReactNode {
  const styles = useStyles();
  const gap = presets ? 'xs' : 'sm';
  return (
    <Row gap={gap} style={[styles.row, styles.keypad]}>
      <Column isFlexible gap={gap}>
        {KEYPAD_ROWS.map((keys, rowIndex) => (
          <Row key={rowIndex} gap={gap} style={styles.row}>
            {keys.map(key => (
              <EntryKey key={key} value={key} onPress={() => onKeyPress(key)} />
            ))}
          </Row>
        ))}
      </Column>
      {presets && <PresetKeys {...presets} />}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  keypad: {maxHeight: 360},
  row: {flexGrow: 1, alignItems: 'stretch'},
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
  presetKeys: {width: '31%'},
  presetKey: {backgroundColor: colors.surfaceVariant},
  selectedPresetKey: {borderColor: colors.accentFill, backgroundColor: colors.accentFill},
}));
