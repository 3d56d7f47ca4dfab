import {getDhakaDate, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, OptionCard, Row} from '..';
import {useFormatters} from '../../hooks/useFormatters';

/** A cashier compares these trailing characters with the box. */
const BOLD_SUFFIX_LENGTH = 5;

interface SerialOptionProps {
  unit: StockUnit;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function SerialOption({unit, ...optionProps}: SerialOptionProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate, formatPrice} = useFormatters();
  const isUsed = unit.source === 'trade_in';
  const usedLabel =
    unit.resalePriceMinor === null
      ? t('labels.used')
      : `${t('labels.used')} · ${formatPrice(unit.resalePriceMinor)}`;
  return (
    <OptionCard {...optionProps} label={isUsed ? `${unit.serial}, ${usedLabel}` : unit.serial}>
      <AppText>
        {unit.serial.slice(0, -BOLD_SUFFIX_LENGTH)}
        <AppText isBold>{unit.serial.slice(-BOLD_SUFFIX_LENGTH)}</AppText>
      </AppText>
      {unit.secondarySerial !== null && (
        <AppText size="small" color="textSecondary">
          {unit.secondarySerial}
        </AppText>
      )}
      <Row gap="xs" isWrapping>
        <AppText size="small" color="textSecondary">
          {t('sell.sheet.received', {date: formatDate(getDhakaDate(unit.receivedAt))})}
        </AppText>
        {isUsed && <Badge tone="warning" label={usedLabel} />}
      </Row>
    </OptionCard>
  );
}
