import {LIMITS, SELL_UNITS, type SellUnit} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {createBulkCartLine, createTapLine, findLatestLine} from '../../../cart/cartLines';
import {calculateStockCap} from '../../../cart/stockCap';
import {
  AppText,
  CATEGORY_ICONS,
  Column,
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
  onSaved,
  onClose,
}: QuantitySheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatProductName} = useFormatters();
  const {getLimitMessage, getStockCapMessage} = useCartMessages();
  const cartLines = useAppSelector(selectCart).lines;
  const [initialLine] = useState(
    () =>
      editedLine ??
      createTapLine(
        product,
        stockCount,
        findLatestLine(cartLines, product.id),
        prefillQuantity ?? 1,
      ),
  );
  const [sellUnit, setSellUnit] = useState(initialLine.sellUnit);
  const [requestedQty, setRequestedQty] = useState(initialLine.qty);

  // The initial unit keeps its snapshot, so reopening a line never changes its price.
  function getLineInUnit(unit: SellUnit): CartLine {
    return unit === initialLine.sellUnit
      ? initialLine
      : {...createBulkCartLine(product, unit, 1), id: initialLine.id};
  }

  function getUnitLabel(unit: SellUnit): string {
    const {piecesPerUnit, listPriceMinor} = getLineInUnit(unit);
    const name =
      unit === 'pack' ? t('common.packOf', {packSize: piecesPerUnit}) : t('labels.sellUnit.piece');
    return `${name} · ${formatMoney(listPriceMinor)}`;
  }

  const line = getLineInUnit(sellUnit);
  const priceInput = usePriceInput(line.unitPriceMinor);
  const stockCap = calculateStockCap(line, cartLines, stockCount);
  const qty = Math.min(requestedQty, stockCap, LIMITS.lineQuantity);
  const priceLabel = priceInput.priceMinor === undefined ? t('sell.sheet.enterPrice') : undefined;

  return (
    <Sheet
      title={formatProductName(product)}
      subtitle={t('sell.sheet.stock', {
        stock: t('common.pieceCount', {count: Math.max(stockCount, 0)}),
      })}
      icon={CATEGORY_ICONS[product.category]}
      onClose={onClose}
      footer={
        <SaveLinesButton
          lines={[{...line, qty, unitPriceMinor: priceInput.priceMinor ?? 0}]}
          isEditing={editedLine !== undefined}
          disabledLabel={qty === 0 ? t('common.outOfStock') : priceLabel}
          onSaved={onSaved}
        />
      }>
      {(product.packSize > 1 || initialLine.sellUnit === 'pack') && (
        <SegmentedControl
          label={t('sell.sheet.unit')}
          options={SELL_UNITS.map(unit => ({value: unit, label: getUnitLabel(unit)}))}
          value={sellUnit}
          onChange={setSellUnit}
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
        <Stepper label={t('common.quantity')} value={qty} minimum={1} onChange={setRequestedQty} />
      </Row>
      <PriceRow priceInput={priceInput} />
    </Sheet>
  );
}
