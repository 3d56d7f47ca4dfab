import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {AppText} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

const SERIAL_SUFFIX_LENGTH = 5;

interface SelectedSerialsProps {
  lines: CartLine[];
  /** The quantity that was typed before the search text. */
  requestedCount: number;
  showsPrices: boolean;
}

export function abbreviateSerial(line: CartLine): string {
  const serial = line.serial ?? '';
  return serial.length > SERIAL_SUFFIX_LENGTH ? `…${serial.slice(-SERIAL_SUFFIX_LENGTH)}` : serial;
}

/** Names the selected units below the list, so that scrolling or filtering never hides one. */
export function SelectedSerials({
  lines,
  requestedCount,
  showsPrices,
}: SelectedSerialsProps): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useFormatters();
  if (lines.length === 0) {
    return (
      <AppText size="small" color="textSecondary">
        {t('sell.sheet.chooseSerials', {count: requestedCount})}
      </AppText>
    );
  }
  const serials = lines
    .map(line => {
      const suffix = abbreviateSerial(line);
      return showsPrices ? `${suffix} (${formatPrice(line.unitPriceMinor)})` : suffix;
    })
    .join(', ');
  return (
    <AppText aria-live="polite" size="small" isBold color="accentText" numberOfLines={3}>
      {lines.length < requestedCount
        ? t('sell.sheet.partlyChosen', {chosenCount: lines.length, requestedCount, serials})
        : t('sell.sheet.chosen', {serials})}
    </AppText>
  );
}
