import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorNotice, ListCard, Screen, Skeleton} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';
import {useEnterShop} from './useEnterShop';

export function ChooseShopScreen({route}: AuthScreenProps<'ChooseShop'>): ReactNode {
  const {token, memberships} = route.params;
  const {t} = useTranslation();
  const shopEntry = useAsyncAction(useEnterShop());

  return (
    <Screen title={t('auth.chooseShop')}>
      <ErrorNotice error={shopEntry.error} />
      {shopEntry.isPending ? (
        <Skeleton rowCount={memberships.length} />
      ) : (
        memberships.map(membership => (
          <ListCard
            key={membership.business.id}
            icon="storefront-outline"
            title={membership.business.name}
            subtitle={[
              membership.business.slug,
              ...membership.staff.roles.map(role => t(`labels.role.${role}`)),
            ].join(' · ')}
            onPress={() => shopEntry.runAction(token, membership)}
          />
        ))
      )}
    </Screen>
  );
}
