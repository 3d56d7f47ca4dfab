import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useErrorMessages} from '../hooks/useErrorMessages';
import {RADII, SPACING, TONE_COLOR_NAMES, useTheme, type Tone} from '../theme';
import {AppText} from './AppText';
import {Button, type ButtonAction} from './Button';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';

const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({message, tone, icon = TONE_ICONS[tone], action}: NoticeProps): ReactNode {
  const {colors} = useTheme();
  const {text, tint} = TONE_COLOR_NAMES[tone];
  return (
    <Row
      gap="sm"
      style={[styles.notice, action && styles.noticeWithAction, {backgroundColor: colors[tint]}]}>
      <Icon name={icon} size={18} color={text} />
      <AppText
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        size="small"
        color={text}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </Row>
  );
}

/** Shows the translated `error` of a query, mutation or action, and nothing when there is none. */
export function ErrorNotice({error}: {error: unknown}): ReactNode {
  const {getErrorMessage} = useErrorMessages();
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: SPACING.md, borderRadius: RADII.field},
  noticeWithAction: {paddingRight: 0},
  message: {flex: 1, paddingVertical: SPACING.sm},
  // A long label wraps, which leaves the message room for a whole IMEI.
  action: {maxWidth: '36%'},
});
