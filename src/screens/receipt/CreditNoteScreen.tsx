import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {selectCart} from '../../features/cartSlice';
import {useAppSelector} from '../../hooks/useAppStore';
import type {RootScreenProps} from '../../navigation/types';
import {DocumentScreen} from './DocumentScreen';

export function CreditNoteScreen({navigation, route}: RootScreenProps<'CreditNote'>): ReactNode {
  const {t} = useTranslation();
  const {creditNoteId} = route.params;
  const isInCart = useAppSelector(state =>
    selectCart(state).credits.some(({creditId}) => creditId === creditNoteId),
  );
  return (
    <DocumentScreen
      title={t('receipt.titles.creditNote')}
      documentType="creditNote"
      documentId={creditNoteId}
      mainAction={
        isInCart && (
          <Button
            icon="cart-outline"
            label={t('history.exchange.chooseGoods')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Sell'})}
          />
        )
      }
    />
  );
}
