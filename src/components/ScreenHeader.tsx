import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACING} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Column, Row} from './Layout';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({title, subtitle, actions, onBack}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Row style={[styles.header, !onBack && styles.headerWithoutBack]}>
      {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
      <Column isFlexible>
        <AppText role="heading" size="title" isBold numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 64, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm},
  headerWithoutBack: {paddingLeft: SPACING.lg},
});
