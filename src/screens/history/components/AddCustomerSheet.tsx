import type {Customer} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ErrorNotice} from '../../../components';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {CustomerPickerSheet} from '../../customers/components/CustomerPickerSheet';
import {useSaveCorrection} from '../useSaveCorrection';

export function AddCustomerSheet({saleId, onClose}: {saleId: string; onClose(): void}): ReactNode {
  const {t} = useTranslation();
  const saveCorrection = useSaveCorrection(onClose);
  const [selectedCustomer, setSelectedCustomer] = useState<Customer | null>(null);
  const {error, isPending, runAction} = useAsyncAction((customer: Customer) =>
    saveCorrection({operationType: 'sale.addCustomer', payload: {saleId, customer}}),
  );

  return (
    <CustomerPickerSheet attachedCustomer={null} onSelect={setSelectedCustomer} onClose={onClose}>
      {selectedCustomer && (
        <ConfirmSheet
          title={t('history.correct.customerTitle', {name: selectedCustomer.name})}
          message={t('history.correct.customerHint')}
          confirmLabel={t('history.correct.customerConfirm')}
          isBusy={isPending}
          onConfirm={() => runAction(selectedCustomer)}
          onCancel={() => setSelectedCustomer(null)}>
          <ErrorNotice error={error} />
        </ConfirmSheet>
      )}
    </CustomerPickerSheet>
  );
}
