import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Column, Row} from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  isOptional?: boolean;
}

/** Puts a label above a control and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  isOptional = false,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const {t} = useTranslation();
  const message = errorMessage ?? hint;
  return (
    <Column gap="xs">
      <Row gap="sm" isWrapping>
        <AppText size="small" isBold style={styles.label}>
          {label}
        </AppText>
        {isOptional && (
          <AppText size="caption" color="textSecondary">
            {t('common.optional')}
          </AppText>
        )}
      </Row>
      {children}
      {message !== undefined && (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          size="small"
          color={errorMessage ? 'errorText' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {flexShrink: 1},
});
