import type {SaleLine} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet, SubmitButton} from '../../../components';
import {ReplacementUnitPicker} from '../../../components/stock/ReplacementUnitPicker';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useSaveCorrection} from '../useSaveCorrection';

interface ChangeUnitSheetProps {
  line: SaleLine;
  branchId: string;
  onClose(): void;
}

export function ChangeUnitSheet({line, branchId, onClose}: ChangeUnitSheetProps): ReactNode {
  const {t} = useTranslation();
  const saveCorrection = useSaveCorrection(onClose);
  const [stockUnitId, setStockUnitId] = useState('');
  const saveAction = useAsyncAction(() =>
    saveCorrection({
      operationType: 'sale.changeUnit',
      payload: {
        saleId: line.saleId,
        saleLineId: line.id,
        previousUnitId: line.stockUnitId ?? '',
        stockUnitId,
      },
    }),
  );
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
