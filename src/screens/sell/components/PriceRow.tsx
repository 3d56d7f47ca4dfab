import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Chip, Column, Icon, INPUT_PRESETS, InputBox, Row} from '../../../components';
import {FONT_FAMILIES, SPACING} from '../../../theme';
import type {PriceInput} from '../usePriceInput';

/** The characters that fit the regular field at a font scale of 1.3. */
const MAX_REGULAR_TEXT_LENGTH = 10;

export function PriceRow({label, priceInput}: {label: string; priceInput: PriceInput}): ReactNode {
  const {t} = useTranslation();
  const {text, priceMinor, errorMessage, setText, toggleGift, formatText} = priceInput;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Row isFlexible isWrapping style={styles.labelRow}>
          <AppText isBold>{label}</AppText>
          <Chip
            role="checkbox"
            label={t('sell.sheet.free')}
            isSelected={priceMinor === 0}
            onPress={toggleGift}
          />
        </Row>
        <Column style={text.length > MAX_REGULAR_TEXT_LENGTH ? styles.wideField : styles.field}>
          <InputBox
            {...INPUT_PRESETS.money}
            aria-label={label}
            returnKeyType="done"
            value={text}
            onChangeText={setText}
            hasError={errorMessage !== undefined}
            onBlur={formatText}
            style={styles.input}
            trailing={
              <Column style={styles.icon}>
                <Icon name="pencil" size={16} />
              </Column>
            }
          />
        </Column>
      </Row>
      {errorMessage !== undefined && (
        <AppText role="alert" size="small" color="errorText" align="right">
          {errorMessage}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labelRow: {justifyContent: 'space-between'},
  // As wide as the stepper above it.
  field: {width: 166},
  wideField: {width: 200},
  input: {fontFamily: FONT_FAMILIES.bold},
  icon: {paddingRight: SPACING.md},
});
