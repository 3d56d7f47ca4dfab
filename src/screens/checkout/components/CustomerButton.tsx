import type {Customer} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {BUYER_DETAILS_THRESHOLD_TAKA, findMissingBuyerDetail} from '../../../checkout/buyerDetails';
import {AppText, Icon, Row, Touchable} from '../../../components';
import {useIsVatRegistered} from '../../../context/ShopProfileContext';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme';
import {CustomerBalance} from '../../customers/components/CustomerBalance';

interface CustomerButtonProps {
  customer: Customer | null;
  totalMinor: number;
  isDisabled: boolean;
  onOpenSheet(sheet: 'customer'): void;
}

function CustomerButtonView({
  customer,
  totalMinor,
  isDisabled,
  onOpenSheet,
}: CustomerButtonProps): ReactNode {
  const {t} = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const missingDetail = isVatRegistered ? findMissingBuyerDetail(totalMinor, customer) : null;
  return (
    <Touchable disabled={isDisabled} onPress={() => onOpenSheet('customer')} style={styles.button}>
      <Row gap="xs" style={styles.row}>
        <Icon
          name={customer ? 'person-outline' : 'person-add-outline'}
          size={16}
          color="accentText"
        />
        <AppText isBold color="accentText" numberOfLines={1} style={styles.text}>
          {customer?.name ?? t('customers.add')}
        </AppText>
      </Row>
      <Row gap="xs" style={styles.row}>
        {missingDetail && (
          <AppText
            size="caption"
            color="warningText"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.text}>
            {t(`checkout.buyerHints.${missingDetail}`, {threshold: BUYER_DETAILS_THRESHOLD_TAKA})}
          </AppText>
        )}
        {customer && <CustomerBalance customerId={customer.id} />}
      </Row>
    </Touchable>
  );
}

/** Names the sale's customer in the header, where its hints take no height from the keypad. */
export const CustomerButton = memo(CustomerButtonView);

const styles = StyleSheet.create({
  button: {
    maxWidth: '50%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.md,
  },
  row: {justifyContent: 'flex-end'},
  text: {flexShrink: 1},
});
