import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';
import {MIN_TOUCH_SIZE, SPACING, type TextSize} from '../theme';

interface StatisticProps {
  label: string;
  value: string;
  valueSize?: TextSize;
  onPress?(): void;
}

/** A value under its label. Screen readers and tests see it as `label: value`. */
export function Statistic({label, value, valueSize, onPress}: StatisticProps): ReactNode {
  const accessibleName = `${label}: ${value}`;
  const content = (
    <>
      <AppText size="small" color="textSecondary">
        {label}
      </AppText>
      <Row gap="xs">
        <AppText
          size={valueSize}
          isBold
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </AppText>
        {onPress && <Icon name="chevron-forward" size={14} color="accentText" />}
      </Row>
    </>
  );
  return onPress ? (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={styles.statistic}>
      {content}
    </Touchable>
  ) : (
    <Column accessible aria-label={accessibleName} style={styles.statistic}>
      {content}
    </Column>
  );
}

/** Spreads `Statistic` children across a card's footer. */
export function StatisticRow({children}: PropsWithChildren): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum width aligns the columns of cards that are stacked.
  statistic: {minWidth: '28%', minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  value: {flexShrink: 1},
  row: {justifyContent: 'space-between', gap: SPACING.sm, paddingVertical: SPACING.sm},
});
