import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {selectCart} from '../../features/cartSlice';
import {useGetNextCopyQuery} from '../../features/documentApi';
import {useAppSelector} from '../../hooks/useAppStore';
import {getCreditNoteTitle} from '../../i18n/getCreditNoteTitle';
import type {RootScreenProps} from '../../navigation/types';
import {DocumentScreen} from './DocumentScreen';

export function CreditNoteScreen({navigation, route}: RootScreenProps<'CreditNote'>): ReactNode {
  const {t} = useTranslation();
  const {creditNoteId} = route.params;
  const reference = {documentType: 'creditNote', documentId: creditNoteId} as const;
  const record = useGetNextCopyQuery(reference).data?.record;
  const isInCart = useAppSelector(state =>
    selectCart(state).credits.some(({creditId}) => creditId === creditNoteId),
  );
  return (
    <DocumentScreen
      {...reference}
      title={
        record?.documentType === 'creditNote'
          ? getCreditNoteTitle(record.creditNote, t)
          : t('history.return.title')
      }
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
