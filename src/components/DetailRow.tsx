import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, type ColorName} from '../theme';
import {AppText} from './AppText';
import {Row} from './Layout';

interface DetailRowProps {
  label: string;
  value: string;
  /** Large and bold, for a total. */
  isEmphasized?: boolean;
  valueColor?: ColorName;
}

/** A label with its value. Screen readers and tests see it as `label: value`. */
export function DetailRow({
  label,
  value,
  isEmphasized = false,
  valueColor,
}: DetailRowProps): ReactNode {
  const size = isEmphasized ? 'title' : 'body';
  return (
    <Row accessible aria-label={`${label}: ${value}`} isWrapping style={styles.row}>
      <AppText
        size={size}
        isBold={isEmphasized}
        color={isEmphasized ? 'textPrimary' : 'textSecondary'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText
        size={size}
        isBold={isEmphasized}
        color={valueColor}
        align="right"
        style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', columnGap: SPACING.md},
  label: {maxWidth: '55%'},
  // A value that does not fit moves below its label, so that no amount breaks between digits.
  value: {flexGrow: 1, flexShrink: 1},
});
