import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView, Screen} from '../../components';
import {useGetUnitSerialQuery} from '../../features/warrantyApi';
import type {RootScreenProps} from '../../navigation/types';
import {ClaimForm} from './components/ClaimForm';

export function ClaimIntakeScreen({route}: RootScreenProps<'ClaimIntake'>): ReactNode {
  const {t} = useTranslation();
  const serialQuery = useGetUnitSerialQuery(route.params?.stockUnitId ?? skipToken);
  if (route.params && serialQuery.data === undefined) {
    return (
      <Screen title={t('warranty.newClaim')}>
        <QueryView query={serialQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <ClaimForm initialSerial={serialQuery.data ?? ''} />;
}
