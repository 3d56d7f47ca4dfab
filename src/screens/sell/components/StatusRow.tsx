import type {ProductCategory} from '@torit/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, Column, Row, SearchCorrection} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {MIN_TOUCH_SIZE, SPACING} from '../../../theme';
import {HeldCartsChip} from '../../cart/components/HeldCartsChip';
import {UnpaidRepairsChip} from '../../warranty/components/UnpaidRepairsChip';
import type {Feedback, SellActions} from '../useSellScreen';
import {CategoryChips} from './CategoryChips';
import {FeedbackNotice} from './FeedbackNotice';

interface StatusRowProps {
  category: ProductCategory | null;
  correctedQuery: string | null;
  feedback: Feedback | null;
  actions: SellActions;
  onChangeCategory(category: ProductCategory | null): void;
}

function StatusRowView({
  category,
  correctedQuery,
  feedback,
  actions,
  onChangeCategory,
}: StatusRowProps): ReactNode {
  const {formatCategory} = useFormatters();
  const areChipsHidden = feedback !== null || correctedQuery !== null;
  return (
    <Row gap="sm" style={styles.row}>
      {/* A refusal needs the whole width for its reason and its shortcut. */}
      {feedback?.type !== 'refused' && <HeldCartsChip isCompact={feedback !== null} />}
      {feedback === null && <UnpaidRepairsChip />}
      <Column isFlexible>
        <View aria-hidden={areChipsHidden} style={[styles.chips, areChipsHidden && styles.hidden]}>
          <CategoryChips category={category} onChange={onChangeCategory} />
        </View>
        {feedback && (
          <View style={styles.overlay}>
            <FeedbackNotice feedback={feedback} actions={actions} />
          </View>
        )}
        {!feedback && correctedQuery !== null && (
          <Row gap="sm" style={styles.overlay}>
            <Column isFlexible>
              <SearchCorrection correctedQuery={correctedQuery} />
            </Column>
            {category && (
              <Chip
                isSelected
                role="checkbox"
                label={formatCategory(category)}
                onPress={() => onChangeCategory(null)}
              />
            )}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/**
 * The held carts and unpaid repairs, and beside them the feedback, or else the search's correction,
 * or else the categories. Its height never changes, so no product moves under the finger.
 */
export const StatusRow = memo(StatusRowView);

const styles = StyleSheet.create({
  // A long notice extends over the products.
  row: {zIndex: 1, paddingHorizontal: SPACING.lg},
  // The chips scroll up to the edge of the screen, but not under the held carts.
  chips: {overflow: 'hidden', marginRight: -SPACING.lg, paddingRight: SPACING.lg},
  hidden: {opacity: 0, pointerEvents: 'none'},
  overlay: {
    position: 'absolute',
    width: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
