import type {Customer} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BUYER_DETAILS_THRESHOLD_TAKA, findMissingBuyerDetail} from '../../../checkout/buyerDetails';
import {AppText, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {createStylesHook, RADII, SPACING} from '../../../theme';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {CustomerButton} from './CustomerButton';

interface TotalCardProps {
  totalMinor: number;
  customer: Customer | null;
}

/** The total, which opens the cart, with the customer below it or, when compact, beside it. */
export function TotalCard({totalMinor, customer}: TotalCardProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const isCompact = useIsCompactLayout();
  const total = useFormatters().formatMoney(totalMinor);
  const missingDetail = findMissingBuyerDetail(totalMinor, customer);
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <View style={isCompact && styles.row}>
        <Touchable
          aria-label={`${t('checkout.totalDue')}: ${total}`}
          accessibilityHint={t('checkout.openCart')}
          onPress={() => navigation.navigate('Cart')}
          style={isCompact ? styles.compactTotal : styles.total}>
          <AppText size={isCompact ? 'caption' : 'small'} color="textSecondary">
            {t('checkout.totalDue')}
          </AppText>
          <AppText
            size={isCompact ? 'title' : 'display'}
            isBold
            numberOfLines={1}
            adjustsFontSizeToFit>
            {total}
          </AppText>
        </Touchable>
        <CustomerButton customer={customer} isCompact={isCompact} />
      </View>
      {missingDetail && (
        <AppText size="caption" color="warningText" align="center" style={styles.buyerHint}>
          {t(`checkout.buyerHints.${missingDetail}`, {threshold: BUYER_DETAILS_THRESHOLD_TAKA})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  compactCard: {borderRadius: RADII.button},
  row: {flexDirection: 'row'},
  buyerHint: {padding: 2, backgroundColor: colors.warningTint},
  total: {alignItems: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
  compactTotal: {
    maxWidth: '65%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xs,
  },
}));
