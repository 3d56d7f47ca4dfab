import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, type Tone} from '../theme';
import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Column} from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  action?: ButtonAction;
}

export function EmptyState({icon, title, message, tone, action}: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <IconBox icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <AppText size="heading" isBold align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg},
});
