import {getSaleNumber} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from './AppText';
import {Column, Row} from './Layout';
import {Touchable} from './Touchable';
import {useFormatters} from '../hooks/useFormatters';
import {useRootNavigation} from '../hooks/useRootNavigation';
import type {SaleSummary} from '../services/saleHistory.service';
import {SPACING} from '../theme';
import {SaleBadges} from './SaleBadges';

interface SaleRowProps {
  sale: SaleSummary;
  /** Adds the date to the time, for a list without day headers. */
  isDateShown?: boolean;
  /** Replaces opening the sale. */
  onPress?(): void;
}

/** A row for `<Card isList>` that opens the sale. */
export function SaleRow({sale, isDateShown = false, onPress}: SaleRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatPrice, formatProductName, formatTime, formatDateTime} = useFormatters();
  const navigation = useRootNavigation();
  const goodsNames = sale.lines.map(line =>
    line.qty === 1
      ? formatProductName(line)
      : t('history.goodsWithQty', {name: formatProductName(line), qty: line.qty}),
  );
  const methodNames = sale.paymentMethods.map(method => t(`labels.paymentMethod.${method}`));
  return (
    <Touchable
      onPress={onPress ?? (() => navigation.navigate('SaleDetail', {saleId: sale.id}))}
      style={styles.row}>
      <Row gap="md">
        <Column isFlexible>
          <AppText numberOfLines={2}>{goodsNames.join(', ')}</AppText>
        </Column>
        <AppText isBold style={sale.voided && styles.voidedAmount}>
          {formatPrice(sale.totalMinor)}
        </AppText>
      </Row>
      <Row isWrapping style={styles.details}>
        <AppText size="small" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
          {sale.customerName ?? t('common.walkInCustomer')}
        </AppText>
        <AppText size="small" color="textSecondary">
          {methodNames.join(' + ')}
        </AppText>
      </Row>
      <Row gap="xs" isWrapping>
        <AppText size="small" color="textSecondary" style={styles.subtitle}>
          {getSaleNumber(sale)} ·{' '}
          {isDateShown ? formatDateTime(sale.createdAt) : formatTime(sale.createdAt)}
        </AppText>
        <SaleBadges sale={sale} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.sm},
  details: {columnGap: SPACING.md},
  subtitle: {flexGrow: 1, flexShrink: 1},
  voidedAmount: {textDecorationLine: 'line-through'},
});
