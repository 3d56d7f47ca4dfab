import {useState} from 'react';
import type {CartLimit} from '../../cart/cartLimits';
import {addRepairToCart} from '../../features/repairThunks';
import {useAppDispatch} from '../../hooks/useAppStore';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useErrorMessages} from '../../hooks/useErrorMessages';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import type {ClaimSummary} from '../../services/rmaClaim.service';
import {useCartMessages} from '../sell/useCartMessages';

interface RepairCheckout {
  /** Adds the claim's charge and opens the cart. */
  addToCart(summary: ClaimSummary): Promise<void>;
  errorMessage: string | null;
}

export function useRepairCheckout(onAdded?: () => void): RepairCheckout {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const {getErrorMessage} = useErrorMessages();
  const {getLimitMessage} = useCartMessages();
  const [exceededLimit, setExceededLimit] = useState<CartLimit | null>(null);
  const {runAction, error} = useAsyncAction(async (summary: ClaimSummary) => {
    const limit = await dispatch(addRepairToCart(summary));
    setExceededLimit(limit);
    if (limit === null) {
      onAdded?.();
      navigation.navigate('Cart');
    }
  });
  const limitMessage = exceededLimit && getLimitMessage(exceededLimit);
  return {addToCart: runAction, errorMessage: error ? getErrorMessage(error) : limitMessage};
}
