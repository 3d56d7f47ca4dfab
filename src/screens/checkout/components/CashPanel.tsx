import {groupDigits} from '@torit/domain';
import {useCallback, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  applyKeypadKey,
  EXACT_CASH,
  getCashText,
  getTenderedAmount,
  listLikelyAmounts,
  type CashEntry,
  type KeypadKey,
} from '../../../checkout/cashEntry';
import {AppText} from '../../../components';
import {EntryKeys, PresetKeys} from '../../../components/Keypad';
import {useFormatters} from '../../../hooks/useFormatters';
import {createStylesHook, RADII, SPACING} from '../../../theme';

interface CashPanelProps {
  dueMinor: number;
  /** True when `dueMinor` differs from the total above the panel. */
  showsDueAmount: boolean;
  entry: CashEntry;
  /** Must keep its identity between renders, or each key press renders the whole keypad. */
  onUpdate(update: (entry: CashEntry) => CashEntry): void;
}

export function CashPanel({dueMinor, showsDueAmount, entry, onUpdate}: CashPanelProps): ReactNode {
  const {t} = useTranslation();
  const {formatDigits, formatPrice} = useFormatters();
  const styles = useStyles();
  const cashText = `৳${formatDigits(groupDigits(getCashText(entry, dueMinor)))}`;
  const presetAmounts = useMemo(() => [dueMinor, ...listLikelyAmounts(dueMinor)], [dueMinor]);
  const pressKey = useCallback(
    (key: KeypadKey) => onUpdate(previousEntry => applyKeypadKey(previousEntry, key)),
    [onUpdate],
  );
  const selectPreset = useCallback(
    (amountMinor: number) =>
      onUpdate(() => (amountMinor === dueMinor ? EXACT_CASH : {type: 'preset', amountMinor})),
    [dueMinor, onUpdate],
  );

  return (
    <View style={styles.panel}>
      <View
        accessible
        aria-label={`${t('checkout.cashReceived')}: ${cashText}`}
        aria-live="polite"
        style={styles.display}>
        <View style={styles.labels}>
          <AppText color="textSecondary">{t('checkout.cashReceived')}</AppText>
          {showsDueAmount && (
            <AppText size="caption" isBold color="accentText">
              {t('checkout.split.remainderOf', {amount: formatPrice(dueMinor)})}
            </AppText>
          )}
        </View>
        <AppText size="title" isBold>
          {cashText}
        </AppText>
      </View>
      <View style={styles.keypad}>
        <EntryKeys onKeyPress={pressKey} />
        <PresetKeys
          amounts={presetAmounts}
          selectedIndex={presetAmounts.indexOf(getTenderedAmount(entry, dueMinor))}
          onSelect={selectPreset}
        />
      </View>
    </View>
  );
}

// The display and the keys share the height that is left.
const useStyles = createStylesHook(colors => ({
  panel: {flexGrow: 1, gap: SPACING.sm},
  display: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 44,
    maxHeight: 72,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.accentText,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  labels: {flex: 1},
  keypad: {flexGrow: 6, flexDirection: 'row', gap: SPACING.xs, maxHeight: 360},
}));
