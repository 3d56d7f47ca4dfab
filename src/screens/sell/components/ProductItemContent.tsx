import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, HighlightedText} from '../../../components';
import {
  getFilledTextStyle,
  createStylesHook,
  createStyleVariants,
  RADII,
  SPACING,
  TONE_COLOR_NAMES,
  useTheme,
} from '../../../theme';
import type {ProductSummary} from '../useProductSummary';

function Description({
  nameLineCount,
  ...summary
}: ProductSummary & {nameLineCount: number}): ReactNode {
  const {name, details, matchedWords, serialText, isOutOfStock} = summary;
  return (
    <View style={styles.description}>
      <AppText
        size="label"
        color={isOutOfStock ? 'textSecondary' : 'textPrimary'}
        numberOfLines={nameLineCount}>
        <HighlightedText text={name} matchedWords={matchedWords} />
      </AppText>
      {details !== '' && (
        <AppText size="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
          <HighlightedText text={details} matchedWords={matchedWords} />
        </AppText>
      )}
      {serialText !== '' && (
        <AppText size="caption" isBold color="accentText">
          {serialText}
        </AppText>
      )}
    </View>
  );
}

function CartCount({cartText}: ProductSummary): ReactNode {
  const {colors} = useTheme();
  return (
    <AppText
      size="small"
      isBold
      color="textOnFill"
      align="center"
      style={[styles.cartCount, {backgroundColor: colors.accentFill}]}>
      {cartText}
    </AppText>
  );
}

// Unlike `Badge`, the stock is a single view, because every keystroke renders several.
function PriceAndStock({priceText, stockText, stockTone, isOutOfStock}: ProductSummary): ReactNode {
  const tintStyles = useTintStyles();
  return (
    <>
      <AppText isBold color={isOutOfStock ? 'textSecondary' : 'textPrimary'}>
        {priceText}
      </AppText>
      <AppText
        size="caption"
        isBold
        color={TONE_COLOR_NAMES[stockTone].text}
        style={[styles.stock, tintStyles[stockTone]]}>
        {stockText}
      </AppText>
    </>
  );
}

export function TileContent(summary: ProductSummary): ReactNode {
  const cartCount = summary.cartText !== '' && <CartCount {...summary} />;
  return (
    <>
      {/* A count that names its units is too wide to stand beside the name. */}
      <View style={summary.hasPacks ? styles.stackedHeading : styles.heading}>
        <Description {...summary} nameLineCount={3} />
        {cartCount}
      </View>
      <View style={styles.tileFooter}>
        <PriceAndStock {...summary} />
      </View>
    </>
  );
}

export function RowContent(summary: ProductSummary): ReactNode {
  return (
    <>
      <Description {...summary} nameLineCount={2} />
      {summary.cartText !== '' && <CartCount {...summary} />}
      <View style={styles.rowTrailing}>
        <PriceAndStock {...summary} />
      </View>
    </>
  );
}

const useTintStyles = createStylesHook(colors =>
  createStyleVariants(TONE_COLOR_NAMES, ({tint}) => ({backgroundColor: colors[tint]})),
);

const styles = StyleSheet.create({
  description: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
  heading: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    marginRight: -SPACING.xs,
  },
  stackedHeading: {alignItems: 'flex-start', gap: 2, paddingBottom: 2},
  tileFooter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  rowTrailing: {alignItems: 'flex-end'},
  cartCount: {
    minWidth: 24,
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    ...getFilledTextStyle('small', 2),
    borderRadius: RADII.field,
  },
  stock: {
    // Keeps the badge at the right when a long price makes it wrap.
    marginLeft: 'auto',
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    ...getFilledTextStyle('caption', 1),
    borderRadius: RADII.badge,
  },
});
