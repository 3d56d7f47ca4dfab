import {useIsFocused} from '@react-navigation/native';
import {requiresSerialConfirmation} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorNotice} from '../../../components';
import {ProductPickerSheet} from '../../../components/stock/ProductPickerSheet';
import {SerialConfirmationSheet} from '../../../components/stock/SerialConfirmationSheet';
import type {SellOutcome} from '../../../features/sellOutcome';
import {receiveAndAddUnit} from '../../../features/sellThunks';
import {useAppDispatch} from '../../../hooks/useAppStore';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {convertSearchToPrefill} from '../../products/productForm';

interface ReceiveAndSellSheetProps {
  /** An IMEI that no unit has. */
  serial: string;
  onFinished(outcome: SellOutcome): void;
  /** Called before the product form opens. */
  onNavigate(): void;
  onEditSerial(): void;
  onClose(): void;
}

/** Asks which product `serial` belongs to, then receives the unit and adds it to the cart. */
export function ReceiveAndSellSheet({
  serial,
  onFinished,
  onNavigate,
  onEditSerial,
  onClose,
}: ReceiveAndSellSheetProps): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const isScreenFocused = useIsFocused();
  const [unconfirmedProductId, setUnconfirmedProductId] = useState<string | null>(null);
  const receiveAction = useAsyncAction(async (productId: string) => {
    setUnconfirmedProductId(null);
    onFinished(await dispatch(receiveAndAddUnit(productId, serial)));
  });

  // The sheet is hidden while the product form is open, and then lists the new product.
  if (!isScreenFocused) {
    return null;
  }
  return (
    <ProductPickerSheet
      subtitle={t('sell.receiveAndSellHint', {serial})}
      onSelect={
        requiresSerialConfirmation(serial) ? setUnconfirmedProductId : receiveAction.runAction
      }
      onNewModel={modelName => {
        onNavigate();
        navigation.navigate('ProductForm', convertSearchToPrefill(modelName));
      }}
      onClose={onClose}>
      <ErrorNotice error={receiveAction.error} />
      {unconfirmedProductId !== null && (
        <SerialConfirmationSheet
          serials={[serial]}
          onConfirm={() => receiveAction.runAction(unconfirmedProductId)}
          onCancel={onEditSerial}
        />
      )}
    </ProductPickerSheet>
  );
}
