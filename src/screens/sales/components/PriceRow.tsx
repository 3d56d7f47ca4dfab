import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText, Column, Icon, INPUT_PRESETS, InputBox, Row} from '../../../components';
import {FONT_FAMILIES, SPACING} from '../../../theme';
import type {PriceInput} from '../usePriceInput';

/** As wide as the stepper above it, at a font scale of 1. */
const FIELD_WIDTH = 166;

export function PriceRow({priceInput}: {priceInput: PriceInput}): ReactNode {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const {text, errorMessage, setText, formatText} = priceInput;
  return (
    <Column gap="xs">
      <Row gap="md">
        <Column isFlexible>
          <AppText isBold>{t('sell.sheet.price')}</AppText>
        </Column>
        <Column style={[styles.field, {width: FIELD_WIDTH * fontScale}]}>
          <InputBox
            {...INPUT_PRESETS.money}
            aria-label={t('sell.sheet.price')}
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
  field: {maxWidth: '70%'},
  input: {fontFamily: FONT_FAMILIES.bold},
  icon: {paddingRight: SPACING.md},
});
