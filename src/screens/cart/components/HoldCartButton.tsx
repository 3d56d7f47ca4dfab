import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {createEmptyCart} from '../../../cart/cart';
import {Button, Sheet, SubmitButton} from '../../../components';
import {useShowToast} from '../../../context/ToastContext';
import {switchToCart} from '../../../features/cartApi';
import {selectCart} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

/** Sets the active cart aside and starts an empty one. It is hidden while there are no lines. */
export function HoldCartButton({onHeld}: {onHeld?(): void}): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const hasLines = useAppSelector(state => selectCart(state).lines.length > 0);
  const [isErrorDismissed, setIsErrorDismissed] = useState(false);
  const holdAction = useAsyncAction(async () => {
    setIsErrorDismissed(false);
    await dispatch(switchToCart(createEmptyCart()));
    showToast(t('cart.held.saved'));
    onHeld?.();
  });

  if (!hasLines) {
    return null;
  }
  return (
    <>
      <Button variant="text" label={t('cart.hold')} onPress={holdAction.runAction} />
      {holdAction.error && !isErrorDismissed && (
        <Sheet title={t('cart.held.failed')} onClose={() => setIsErrorDismissed(true)}>
          <SubmitButton label={t('common.retry')} action={holdAction} />
        </Sheet>
      )}
    </>
  );
}
