import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CartLine} from '../../../cart/cart';
import {selectCart} from '../../../features/cartSlice';
import type {CartChange, Refusal} from '../../../features/sellOutcome';
import {useAppSelector} from '../../../hooks/useAppStore';
import {RefusalNotice} from './RefusalNotice';
import {UndoBar} from './UndoBar';

interface FeedbackOverlayProps extends PropsWithChildren {
  feedback: CartChange | Refusal | null;
  onEdit(line: CartLine): void;
  onNavigate(): void;
}

/** Shows `feedback` in place of `children`, which keep their space so that the tiles do not move. */
export function FeedbackOverlay({
  feedback,
  onEdit,
  onNavigate,
  children,
}: FeedbackOverlayProps): ReactNode {
  const cart = useAppSelector(selectCart);
  const isShown = feedback !== null && (feedback.type === 'refused' || feedback.cart === cart);
  return (
    <View>
      <View aria-hidden={isShown} style={isShown && styles.hidden}>
        {children}
      </View>
      {isShown && (
        <View style={styles.overlay}>
          {feedback.type === 'refused' ? (
            <RefusalNotice refusal={feedback} onNavigate={onNavigate} />
          ) : (
            <UndoBar change={feedback} onEdit={onEdit} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {opacity: 0, pointerEvents: 'none'},
  overlay: {position: 'absolute', width: '100%', minHeight: '100%', justifyContent: 'center'},
});
