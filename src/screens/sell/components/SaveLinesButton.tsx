import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Cart, CartLine} from '../../../cart/cart';
import {findExceededLimit} from '../../../cart/cartLimits';
import {addLine, calculateSubtotal, updateLine} from '../../../cart/cartLines';
import {formatQuantity} from '../../../cart/quantityText';
import {Button, Notice, Row} from '../../../components';
import {selectCart, setLinesWithinLimits} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import {useCartMessages} from '../useCartMessages';

/** Receives the lines as the user entered them, and the cart as it was before. */
export type LinesSavedHandler = (lines: CartLine[], previousCart: Cart) => void;

interface SaveLinesButtonProps {
  lines: CartLine[];
  /** Replaces the cart lines with the same ids, instead of adding. */
  isEditing: boolean;
  /** What is missing. It becomes the label of the disabled button. */
  disabledLabel: string | undefined;
  onSaved: LinesSavedHandler;
  onRemove?(): void;
}

/** The footer of a quantity sheet: its total, or the limit that the cart would exceed. */
export function SaveLinesButton({
  lines,
  isEditing,
  disabledLabel,
  onSaved,
  onRemove,
}: SaveLinesButtonProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {getLimitMessage} = useCartMessages();
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  // A second tap can arrive before the sheet unmounts.
  const isSavedRef = useRef(false);
  const nextLines = lines.reduce(isEditing ? updateLine : addLine, cart.lines);
  const exceededLimit = findExceededLimit(nextLines);
  const total = joinDetails(
    lines.length > 1 && formatQuantity(t, lines),
    formatMoney(calculateSubtotal(lines)),
  );

  function saveLines(): void {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      dispatch(setLinesWithinLimits(nextLines));
      onSaved(lines, cart);
    }
  }

  return (
    <>
      {exceededLimit && <Notice tone="error" message={getLimitMessage(exceededLimit)} />}
      <Row gap="sm">
        {onRemove && <Button variant="text" label={t('common.remove')} onPress={onRemove} />}
        <Button
          isFlexible
          label={disabledLabel ?? t(isEditing ? 'sell.sheet.update' : 'sell.sheet.add', {total})}
          isDisabled={disabledLabel !== undefined || exceededLimit !== null}
          onPress={saveLines}
        />
      </Row>
    </>
  );
}
