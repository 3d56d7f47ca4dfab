import type {SaleLine} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, SubmitButton} from '../../../components';
import {ReplacementUnitPicker} from '../../../components/stock/ReplacementUnitPicker';
import {useShowToast} from '../../../context/ToastContext';
import {useChangeSaleUnitMutation} from '../../../features/historyApi';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

interface ChangeUnitSheetProps {
  line: SaleLine;
  branchId: string;
  onClose(): void;
}

export function ChangeUnitSheet({line, branchId, onClose}: ChangeUnitSheetProps): ReactNode {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const [changeSaleUnit] = useChangeSaleUnitMutation();
  const [stockUnitId, setStockUnitId] = useState('');
  const saveAction = useAsyncAction(async () => {
    await changeSaleUnit({
      saleId: line.saleId,
      saleLineId: line.id,
      previousUnitId: line.stockUnitId ?? '',
      stockUnitId,
    }).unwrap();
    showToast(t('history.correct.saved'));
    onClose();
  });
  return (
    <Sheet
      title={t('history.correct.unit')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('common.save')}
          isDisabled={stockUnitId === ''}
          action={saveAction}
        />
      }>
      <ReplacementUnitPicker
        line={line}
        branchId={branchId}
        selectedUnitId={stockUnitId}
        onSelect={setStockUnitId}
      />
    </Sheet>
  );
}
