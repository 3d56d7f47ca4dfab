import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Column, Icon, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {SPACING} from '../../../theme';

export function SaleSavedHeader({changeMinor}: {changeMinor: number}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  return (
    <Row gap="sm" style={styles.header}>
      <Icon name="checkmark-circle" size={40} color="successText" />
      <Column isFlexible>
        <AppText role="heading" size="title" isBold>
          {changeMinor > 0
            ? t('receipt.giveChange', {amount: formatMoney(changeMinor)})
            : t('receipt.saleSaved')}
        </AppText>
        {changeMinor > 0 && (
          <AppText size="small" color="textSecondary">
            {t('receipt.saleSaved')}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 62, paddingTop: SPACING.md},
});
