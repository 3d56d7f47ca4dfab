import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, Row, type ButtonAction} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';

interface RemainderAmountProps {
  label: string;
  amountMinor: number;
  /** Takes a part of the amount in another payment. */
  splitAction: ButtonAction;
}

/** The amount that the selected method takes. */
export function RemainderAmount({
  label,
  amountMinor,
  splitAction,
}: RemainderAmountProps): ReactNode {
  const {formatMoney, formatPrice} = useFormatters();
  return (
    <Row isWrapping gap="sm" style={styles.row}>
      <View accessible aria-label={`${label}: ${formatMoney(amountMinor)}`} style={styles.amount}>
        <AppText size="small" color="textSecondary">
          {label}
        </AppText>
        <AppText size="title" isBold numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(amountMinor)}
        </AppText>
      </View>
      <View style={styles.action}>
        <Button variant="secondary" {...splitAction} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between'},
  // Beside a QR on a phone, this width wraps the button to the next line.
  amount: {minWidth: 120, maxWidth: '100%'},
  action: {minWidth: 96, maxWidth: '100%'},
});
