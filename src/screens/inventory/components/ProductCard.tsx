import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Column, Row, StockBadge, Touchable} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {joinDetails} from '../../../i18n/joinDetails';
import type {StockedProduct} from '../../../services/productSearch.service';
import {createStylesHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../../theme';

interface ProductCardProps extends StockedProduct {
  onPress(): void;
}

/** Two lines high, so that five fit in Inventory on a small phone. */
export function ProductCard({product, stockCount, onPress}: ProductCardProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatPrice, formatProductDetails, formatProductName} = useFormatters();
  const details = joinDetails(
    formatProductDetails(product),
    product.sellUnit === 'pack' && t('common.packOf', {packSize: product.packSize}),
  );
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <Row gap="sm">
        <Column isFlexible>
          <AppText isBold numberOfLines={details ? 1 : 2}>
            {formatProductName(product)}
          </AppText>
          {details !== '' && (
            <AppText size="small" color="textSecondary" numberOfLines={1}>
              {details}
            </AppText>
          )}
        </Column>
        <Column style={styles.figures}>
          <AppText isBold>{formatPrice(product.priceMinor)}</AppText>
          <StockBadge product={product} stockCount={stockCount} />
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    // The first line's own leading pads the top.
    paddingTop: 1,
    paddingBottom: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  figures: {alignItems: 'flex-end'},
}));
