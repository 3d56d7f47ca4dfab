import {hasImeiFormat} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {calculateSubtotal} from '../../../cart/cartLines';
import {AppText, Column, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';

/** A line's name, serial or unit price, and total before the cart's discount. */
export function CartLineHeader({line, onPress}: {line: CartLine; onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatModelName} = useFormatters();
  const {serial, sellUnit, piecesPerUnit, unitPriceMinor, listPriceMinor} = line;
  const description =
    serial === null
      ? t(`cart.line.${sellUnit}Price`, {
          price: formatMoney(unitPriceMinor),
          packSize: piecesPerUnit,
        })
      : t(hasImeiFormat(serial) ? 'cart.line.imei' : 'cart.line.serial', {serial});
  return (
    <Touchable accessibilityHint={t('cart.line.editHint')} onPress={onPress} style={styles.header}>
      <Column isFlexible>
        <AppText isBold>{formatModelName(line)}</AppText>
        <AppText size="small" color="textSecondary">
          {description}
        </AppText>
        {unitPriceMinor !== listPriceMinor && (
          <AppText size="small" color="textSecondary">
            {t('cart.line.listPrice', {price: formatMoney(listPriceMinor)})}
          </AppText>
        )}
      </Column>
      <AppText isBold>{formatMoney(calculateSubtotal([line]))}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.md},
});
