import type {ReactNode} from 'react';
import type {RootScreenProps} from '../../navigation/types';
import {DocumentScreen} from './DocumentScreen';

export function CreditNoteScreen({route}: RootScreenProps<'CreditNote'>): ReactNode {
  return <DocumentScreen documentType="creditNote" documentId={route.params.creditNoteId} />;
}
