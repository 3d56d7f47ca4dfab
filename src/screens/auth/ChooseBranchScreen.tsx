import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, ErrorNotice, ListCard, Screen, Skeleton} from '../../components';
import {useSessionController} from '../../context/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';

export function ChooseBranchScreen({route}: AuthScreenProps<'ChooseBranch'>): ReactNode {
  const {token, membership} = route.params;
  const {t} = useTranslation();
  const sessionController = useSessionController();
  const shopEntry = useAsyncAction((branchId: string) =>
    sessionController.signIn({token, membership, branchId}),
  );

  return (
    <Screen title={t('auth.chooseBranch')} subtitle={membership.business.name}>
      <AppText color="textSecondary">{t('auth.chooseBranchHint')}</AppText>
      <ErrorNotice error={shopEntry.error} />
      {shopEntry.isPending ? (
        <Skeleton rowCount={membership.branches.length} />
      ) : (
        membership.branches.map(branch => (
          <ListCard
            key={branch.id}
            icon="location-outline"
            title={branch.name}
            subtitle={`${branch.code} · ${branch.address}`}
            onPress={() => shopEntry.runAction(branch.id)}
          />
        ))
      )}
    </Screen>
  );
}
