import type {ReactNode} from 'react';
import type {RootScreenProps} from '../../navigation/types';
import {DocumentScreen} from './DocumentScreen';

export function ClaimSlipScreen({route}: RootScreenProps<'ClaimSlip'>): ReactNode {
  return <DocumentScreen documentType="claimSlip" documentId={route.params.claimId} />;
}
