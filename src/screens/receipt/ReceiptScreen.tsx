import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {usePreferences} from '../../context/PreferencesContext';
import {enqueueAutoPrint} from '../../features/printQueueSlice';
import {useAppDispatch} from '../../hooks/useAppStore';
import type {RootScreenProps} from '../../navigation/types';
import {SaleSavedHeader} from './components/SaleSavedHeader';
import {DocumentScreen} from './DocumentScreen';

export function ReceiptScreen({navigation, route}: RootScreenProps<'Receipt'>): ReactNode {
  const {saleId, newSale} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {language} = usePreferences();

  const shouldPrint = newSale?.firstCopy === 'slip';
  const startAutoPrint = useEffectEvent(() => dispatch(enqueueAutoPrint(saleId, language)));
  useEffect(() => {
    if (shouldPrint) {
      void startAutoPrint();
    }
  }, [saleId, shouldPrint]);

  if (!newSale) {
    return (
      <DocumentScreen
        title={t('receipt.titles.receipt')}
        documentType="receipt"
        documentId={saleId}
      />
    );
  }
  return (
    <DocumentScreen
      isNewSale
      documentType="receipt"
      documentId={saleId}
      header={<SaleSavedHeader changeMinor={newSale.changeMinor} />}
      prefersA4={newSale.firstCopy === 'a4'}
      mainAction={
        <Button
          label={t('receipt.newSale')}
          // Checkout has selected the Sell tab.
          onPress={() => navigation.popToTop()}
        />
      }
    />
  );
}
