import type {ReactNode} from 'react';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {Touchable} from './Touchable';

interface ReminderChipProps {
  icon: IconName;
  label: string;
  /** Is shown instead of `label`, which screen readers still get. */
  shortLabel?: string;
  onPress(): void;
}

/** An amber chip that opens unfinished work. */
export function ReminderChip({
  icon,
  label,
  shortLabel = label,
  onPress,
}: ReminderChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchTarget}>
      <Row gap="xs" style={styles.chip}>
        <Icon name={icon} size={20} color="warningText" />
        <AppText size="small" isBold color="warningText">
          {shortLabel}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  touchTarget: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 9,
    borderRadius: RADII.sheet,
    backgroundColor: colors.warningTint,
  },
}));
