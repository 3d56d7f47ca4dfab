import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {isLineArchived, isUnitLineOutdated, type CartStock} from '../../../checkout/stockShortages';
import {IconButton, Notice, Row, Stepper} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStylesHook, SPACING} from '../../../theme';
import {useLineQuantity} from '../useLineQuantity';
import {CartLineSummary} from './CartLineSummary';

interface CartLineRowProps {
  line: CartLine;
  /** Undefined until the stock has been read. */
  stock: CartStock | undefined;
  /** Set when the line exceeds the stock. */
  availableQty: number | undefined;
  onEdit(): void;
  onRemove(): void;
}

/** Returns why the line cannot be sold, or null. */
function getErrorMessage(
  t: TFunction,
  {line, stock, availableQty}: CartLineRowProps,
): string | null {
  if (stock && isLineArchived(line, stock)) {
    return t('cart.line.archived');
  }
  if (stock && isUnitLineOutdated(line, stock)) {
    return t('cart.line.tradedIn');
  }
  if (availableQty === undefined) {
    return null;
  }
  return availableQty === 0
    ? t('cart.line.outOfStock')
    : t('cart.line.shortage', {stock: t(`common.${line.sellUnit}Count`, {count: availableQty})});
}

export function CartLineRow(props: CartLineRowProps): ReactNode {
  const {line, stock, onEdit, onRemove} = props;
  const {t} = useTranslation();
  const styles = useStyles();
  const name = useFormatters().formatProductName(line);
  const pieceCount = line.productId === null ? 0 : stock?.pieceCountByProductId[line.productId];
  const {changeQuantity, capMessage} = useLineQuantity(line, pieceCount);
  const errorMessage = getErrorMessage(t, props);
  const message = errorMessage ?? capMessage;
  const removeAction = {label: t('cart.line.remove', {name}), onPress: onRemove};
  const isUnsellable = props.availableQty === 0 || (stock && isLineArchived(line, stock));
  return (
    <View style={styles.row}>
      <Row gap="sm">
        <CartLineSummary line={line} onPress={onEdit} />
        {line.stockUnitId !== null || line.claimId || isUnsellable ? (
          <IconButton icon="trash-outline" {...removeAction} />
        ) : (
          <Stepper
            isCompact
            label={t('cart.line.quantity', {name})}
            value={line.qty}
            minimum={1}
            removeAction={removeAction}
            onChange={changeQuantity}
          />
        )}
      </Row>
      {message !== null && (
        <View style={styles.notice}>
          <Notice tone={errorMessage ? 'error' : 'warning'} message={message} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  notice: {paddingBottom: SPACING.sm},
}));
