import {groupDigits} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  applyKeypadKey,
  EXACT_CASH,
  getCashText,
  getTenderedAmount,
  listLikelyAmounts,
  type CashEntry,
} from '../../../checkout/cashEntry';
import {AppText, ChipGroup, Column, Row, type ChoiceProps} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStylesHook, RADII, SPACING} from '../../../theme';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {Keypad} from './Keypad';

interface CashPanelProps {
  dueMinor: number;
  entry: CashEntry;
  onChange(entry: CashEntry): void;
}

export function CashPanel({dueMinor, entry, onChange}: CashPanelProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits} = useFormatters();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();

  function formatEntry(cashEntry: CashEntry): string {
    return `৳${formatDigits(groupDigits(getCashText(cashEntry, dueMinor)))}`;
  }

  const presets: ChoiceProps<number> = {
    label: t('checkout.likelyAmounts'),
    options: [
      {value: dueMinor, label: t('checkout.exact')},
      ...listLikelyAmounts(dueMinor).map(amountMinor => ({
        value: amountMinor,
        label: formatEntry({type: 'preset', amountMinor}),
      })),
    ],
    value: getTenderedAmount(entry, dueMinor),
    onChange: amountMinor =>
      onChange(amountMinor === dueMinor ? EXACT_CASH : {type: 'preset', amountMinor}),
  };

  return (
    <Column gap="sm" style={styles.panel}>
      <Row
        accessible
        aria-label={`${t('checkout.cashReceived')}: ${formatEntry(entry)}`}
        aria-live="polite"
        gap="sm"
        style={[styles.display, isCompact && styles.compactDisplay]}>
        <Column isFlexible>
          <AppText color="textSecondary">{t('checkout.cashReceived')}</AppText>
        </Column>
        <AppText size="title" isBold>
          {formatEntry(entry)}
        </AppText>
      </Row>
      {!isCompact && <ChipGroup isScrollable {...presets} />}
      <Keypad
        presets={isCompact ? presets : undefined}
        onKeyPress={key => onChange(applyKeypadKey(entry, key))}
      />
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: {flexGrow: 1},
  display: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.accentText,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  compactDisplay: {minHeight: 40},
}));
