import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import type {EmiPlanSummary} from '../../../services/emiPlan.service';
import {RecordPaymentSheet} from './RecordPaymentSheet';

export function RecordPaymentButton({plans}: {plans: EmiPlanSummary[]}): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label={t('emi.recordPayment')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <RecordPaymentSheet plans={plans} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
