import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {RootScreenProps} from '../../navigation/types';
import {DocumentScreen} from './DocumentScreen';

export function CreditNoteScreen({route}: RootScreenProps<'CreditNote'>): ReactNode {
  const {t} = useTranslation();
  return (
    <DocumentScreen
      title={t('receipt.titles.creditNote')}
      documentType="creditNote"
      documentId={route.params.creditNoteId}
    />
  );
}
