import {hasImeiFormat} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {calculateSubtotal, isGift} from '../../../cart/cartLines';
import {hasPriceChange} from '../../../cart/lineRefresh';
import {AppText, Badge, Icon, Row, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import {SPACING} from '../../../theme';

/** The line's total before the cart's discount, after its list value if that is higher. */
function LinePrice({line}: {line: CartLine}): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  const {qty, sellUnit, piecesPerUnit, unitPriceMinor, listPriceMinor} = line;
  const listValue = formatPrice(listPriceMinor * qty);
  const unitPrice = t(`cart.line.${sellUnit}Price`, {
    price: formatPrice(unitPriceMinor),
    packSize: piecesPerUnit,
  });
  return (
    <Row isWrapping style={styles.price}>
      {unitPriceMinor < listPriceMinor && (
        <AppText
          aria-label={t('cart.line.listPrice', {price: listValue})}
          size="small"
          color="textSecondary"
          style={styles.listPrice}>
          {listValue}
        </AppText>
      )}
      {isGift(line) ? (
        <Badge tone="success" label={t('sell.sheet.free')} />
      ) : (
        <AppText size="label" isBold color="accentText">
          {formatPrice(calculateSubtotal([line]))}
        </AppText>
      )}
      {qty * piecesPerUnit > 1 && !isGift(line) && (
        <AppText size="small" color="textSecondary">{`· ${unitPrice}`}</AppText>
      )}
      <Icon name="pencil" size={14} color="accentText" />
    </Row>
  );
}

export function CartLineSummary({line, onPress}: {line: CartLine; onPress(): void}): ReactNode {
  const {t} = useTranslation();
  const {formatModelName, formatPrice} = useFormatters();
  const {serial, warrantyMonths: count} = line;
  const details = joinDetails(
    serial && t(hasImeiFormat(serial) ? 'cart.line.imei' : 'cart.line.serial', {serial}),
    line.isUsed && t('labels.used'),
    count > 0 && t(serial ? 'common.monthCount' : 'common.warrantyMonths', {count}),
  );
  return (
    <Touchable accessibilityHint={t('cart.line.editHint')} onPress={onPress} style={styles.summary}>
      <AppText size="label" isBold>
        {formatModelName(line)}
      </AppText>
      {details !== '' && (
        <AppText size="small" color="textSecondary">
          {details}
        </AppText>
      )}
      <LinePrice line={line} />
      {hasPriceChange(line) && (
        <AppText size="small" color="warningText">
          {t('cart.line.priceChanged', {price: formatPrice(line.previousPriceMinor)})}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {flex: 1, justifyContent: 'center', minHeight: 64, paddingVertical: 6},
  price: {columnGap: SPACING.xs},
  listPrice: {textDecorationLine: 'line-through'},
});
