import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Button, ListCard, Notice, QueryView, Screen} from '../../components';
import {useShopProfile} from '../../context/ShopProfileContext';
import {useListBranchesQuery} from '../../features/shopApi';
import type {RootScreenProps} from '../../navigation/types';

export function BranchListScreen({navigation}: RootScreenProps<'BranchList'>): ReactNode {
  const {t} = useTranslation();
  const deviceBranchId = useShopProfile().branch.id;
  const branchesQuery = useListBranchesQuery();

  return (
    <Screen
      title={t('settings.branches.title')}
      footer={
        <Button
          icon="add"
          label={t('settings.branches.add')}
          onPress={() => navigation.navigate('BranchForm')}
        />
      }>
      <QueryView query={branchesQuery}>
        {branches =>
          branches.map(branch => (
            <ListCard
              key={branch.id}
              icon="location-outline"
              title={branch.name}
              subtitle={branch.address}
              onPress={() => navigation.navigate('BranchForm', {branchId: branch.id})}>
              <Badge tone="neutral" label={branch.code} />
              {branch.id === deviceBranchId && (
                <Badge tone="success" label={t('settings.thisPhone')} />
              )}
              {branch.walletQrPayload === null && (
                <Badge tone="warning" label={t('settings.branches.noQr')} />
              )}
            </ListCard>
          ))
        }
      </QueryView>
      <Notice tone="neutral" message={t('settings.branches.moveHint')} />
    </Screen>
  );
}
