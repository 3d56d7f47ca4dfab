import type {ReactNode} from 'react';
import {selectCart, setCustomer} from '../../../features/cartSlice';
import {useAppDispatch, useAppSelector} from '../../../hooks/useAppStore';
import {CustomerPickerSheet} from './CustomerPickerSheet';

/** Chooses the customer of the active cart. */
export function CustomerSheet({onClose}: {onClose(): void}): ReactNode {
  const dispatch = useAppDispatch();
  const attachedCustomer = useAppSelector(state => selectCart(state).customer);
  return (
    <CustomerPickerSheet
      attachedCustomer={attachedCustomer}
      onSelect={customer => {
        dispatch(setCustomer(customer));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
