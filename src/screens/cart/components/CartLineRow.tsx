import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {isUnitLineOutdated, type CartStock} from '../../../checkout/stockShortages';
import {Badge, Column, IconButton, Notice, Row, Stepper} from '../../../components';
import {removeLine} from '../../../features/cartSlice';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';
import {EditLineSheet} from '../../sell/components/EditLineSheet';
import {useLineQuantity} from '../useLineQuantity';
import {CartLineHeader} from './CartLineHeader';

interface CartLineRowProps {
  line: CartLine;
  /** Undefined until the stock has been read. */
  stock: CartStock | undefined;
  /** Set when the line exceeds the stock. */
  availableQty: number | undefined;
}

function ShortageNotice({
  line,
  stock,
  availableQty,
}: CartLineRowProps & {availableQty: number}): ReactNode {
  const {t} = useTranslation();

  function getMessage(): string {
    if (stock && isUnitLineOutdated(line, stock)) {
      return t('cart.line.tradedIn');
    }
    return availableQty === 0
      ? t('cart.line.outOfStock')
      : t('cart.line.shortage', {stock: t(`common.${line.sellUnit}Count`, {count: availableQty})});
  }

  return <Notice tone="error" message={getMessage()} />;
}

export function CartLineRow({line, stock, availableQty}: CartLineRowProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const name = useFormatters().formatProductName(line);
  const pieceCount = stock && (stock.pieceCountByProductId[line.productId ?? ''] ?? 0);
  const {changeQuantity, capMessage} = useLineQuantity(line, pieceCount);
  const [isEditing, setIsEditing] = useState(false);
  const isBulk = line.stockUnitId === null;
  return (
    <Column style={(isBulk || availableQty !== undefined) && styles.bottomPadding}>
      <CartLineHeader line={line} onPress={() => setIsEditing(true)} />
      <Column gap="sm">
        <Row style={[styles.controls, isBulk && styles.stepperControls]}>
          <Row isFlexible isWrapping gap="sm">
            {isBulk && (
              <Stepper
                label={t('cart.line.quantity', {name})}
                value={line.qty}
                minimum={1}
                onChange={changeQuantity}
              />
            )}
            {line.isUsed && <Badge tone="warning" label={t('labels.used')} />}
            {line.warrantyMonths > 0 && (
              <Badge
                tone="success"
                label={t('common.warrantyMonths', {count: line.warrantyMonths})}
              />
            )}
          </Row>
          <IconButton
            icon="trash-outline"
            label={t('cart.line.remove', {name})}
            onPress={() => dispatch(removeLine(line.id))}
          />
        </Row>
        {availableQty !== undefined && (
          <ShortageNotice line={line} stock={stock} availableQty={availableQty} />
        )}
        {availableQty === undefined && capMessage !== null && (
          <Notice tone="warning" message={capMessage} />
        )}
      </Column>
      {isEditing && <EditLineSheet line={line} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bottomPadding: {paddingBottom: SPACING.lg},
  controls: {marginRight: -SPACING.md},
  stepperControls: {marginTop: SPACING.sm},
});
