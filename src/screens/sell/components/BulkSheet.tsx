import {LIMITS, SELL_UNITS, type SellUnit} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {findLatestLine} from '../../../cart/cartLines';
import {calculateStockCap} from '../../../cart/stockCap';
import {createTapLine, findLatestLineInUnit, getTapUnit} from '../../../cart/tapLine';
import {
  AppText,
  Column,
  getCategoryIcon,
  Notice,
  Row,
  SegmentedControl,
  Sheet,
  Stepper,
} from '../../../components';
import {selectCart} from '../../../features/cartSlice';
import {useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCartMessages} from '../useCartMessages';
import {usePriceInput} from '../usePriceInput';
import {PriceRow} from './PriceRow';
import type {QuantitySheetProps} from './QuantitySheet';
import {SaveLinesButton} from './SaveLinesButton';

export function BulkSheet({
  product,
  stockCount,
  prefillQuantity,
  editedLine,
  setsQuantity,
  onSaved,
  onRemove,
  onClose,
}: QuantitySheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatPrice, formatProductName} = useFormatters();
  const {getLimitMessage, getStockCapMessage} = useCartMessages();
  const cartLines = useAppSelector(selectCart).lines;
  const [initialUnit] = useState(() => {
    const initialLine = setsQuantity ? findLatestLine(cartLines, product.id) : editedLine;
    return initialLine?.sellUnit ?? getTapUnit(product, stockCount, cartLines);
  });
  const [sellUnit, setSellUnit] = useState(initialUnit);
  const [enteredQty, setEnteredQty] = useState(prefillQuantity ?? null);

  function findLineToSet(unit: SellUnit): CartLine | undefined {
    return setsQuantity ? findLatestLineInUnit(cartLines, product.id, unit) : undefined;
  }

  // A cart line keeps its snapshot, so reopening it never changes its price.
  function getLineInUnit(unit: SellUnit): CartLine {
    const newLine = createTapLine(product, unit, cartLines);
    if (!editedLine) {
      return findLineToSet(unit) ?? newLine;
    }
    return unit === editedLine.sellUnit
      ? editedLine
      : {...newLine, id: editedLine.id, qty: editedLine.qty};
  }

  function changeUnit(unit: SellUnit): void {
    setSellUnit(unit);
    if (findLineToSet(unit)) {
      setEnteredQty(null);
    }
  }

  function getUnitLabel(unit: SellUnit): string {
    const {piecesPerUnit, listPriceMinor} = getLineInUnit(unit);
    const name =
      unit === 'pack' ? t('common.packOf', {packSize: piecesPerUnit}) : t('labels.sellUnit.piece');
    return `${name} · ${formatPrice(listPriceMinor)}`;
  }

  const line = getLineInUnit(sellUnit);
  const requestedQty = enteredQty ?? line.qty;
  const priceInput = usePriceInput(line);
  const stockCap = calculateStockCap(line, cartLines, stockCount);
  const qty = Math.min(requestedQty, stockCap, LIMITS.lineQuantity);
  const stock = t('common.pieceCount', {count: Math.max(stockCount, 0)});
  const priceLabel = priceInput.priceMinor === undefined ? t('sell.sheet.enterPrice') : undefined;

  return (
    <Sheet
      title={formatProductName(product)}
      subtitle={product.isService ? t('sell.service') : t('sell.sheet.stock', {stock})}
      icon={getCategoryIcon(product.category)}
      onClose={onClose}
      footer={
        <SaveLinesButton
          lines={[{...line, qty, unitPriceMinor: priceInput.priceMinor ?? 0}]}
          isEditing={cartLines.some(({id}) => id === line.id)}
          disabledLabel={qty === 0 ? t('common.outOfStock') : priceLabel}
          onSaved={onSaved}
          onRemove={onRemove}
        />
      }>
      {(product.packSize > 1 || initialUnit === 'pack') && (
        <SegmentedControl
          label={t('sell.sheet.unit')}
          options={SELL_UNITS.map(unit => ({value: unit, label: getUnitLabel(unit)}))}
          value={sellUnit}
          onChange={changeUnit}
        />
      )}
      {/* The sheet grows upward, so a notice here does not move the stepper. */}
      {requestedQty > qty && (
        <Notice
          tone="warning"
          message={
            qty === stockCap
              ? getStockCapMessage(line, cartLines, stockCount)
              : getLimitMessage('lineQuantity')
          }
        />
      )}
      <Row gap="md">
        <Column isFlexible>
          <AppText isBold>{t('common.quantity')}</AppText>
        </Column>
        <Stepper label={t('common.quantity')} value={qty} minimum={1} onChange={setEnteredQty} />
      </Row>
      <PriceRow label={t('sell.sheet.price')} priceInput={priceInput} />
    </Sheet>
  );
}
