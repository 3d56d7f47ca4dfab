import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {CorrectPaymentSheet, type CorrectPaymentSheetProps} from './CorrectPaymentSheet';

export function CorrectPaymentButton(props: Omit<CorrectPaymentSheetProps, 'onClose'>): ReactNode {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('history.correct.payment')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CorrectPaymentSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
