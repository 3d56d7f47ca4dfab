import {hasImeiFormat, type SaleLine, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface SaleLineSummaryProps {
  line: SaleLine;
  heldUnits: StockUnit[];
}

/** A line's product, quantity, price and serials. */
export function SaleLineSummary({line, heldUnits}: SaleLineSummaryProps): ReactNode {
  const {t} = useTranslation();
  const {formatMoney, formatModelName} = useFormatters();
  const {serial, secondarySerial} = line;
  const replacementUnit = heldUnits.find(
    unit => unit.currentSaleLineId === line.id && unit.id !== line.stockUnitId,
  );
  const captions = [
    `${t(`common.${line.sellUnit}Count`, {count: line.qty})} × ${formatMoney(line.unitPriceMinor)}`,
    line.unitPriceMinor === line.listPriceMinor
      ? null
      : t('cart.line.listPrice', {price: formatMoney(line.listPriceMinor)}),
    serial && t(hasImeiFormat(serial) ? 'history.imei' : 'history.serial', {serial}),
    secondarySerial && t('history.secondImei', {serial: secondarySerial}),
    replacementUnit && t('history.replacedWith', {serial: replacementUnit.serial}),
  ];
  return (
    <Column>
      <AppText isBold>{formatModelName(line)}</AppText>
      {captions.filter(Boolean).map(caption => (
        <AppText key={caption} size="small" color="textSecondary">
          {caption}
        </AppText>
      ))}
    </Column>
  );
}
