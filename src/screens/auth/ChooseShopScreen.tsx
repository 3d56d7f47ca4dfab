import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, ErrorNotice, ListCard, Notice, Screen, Skeleton} from '../../components';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {AuthScreenProps} from '../../navigation/types';
import {useEnterShop} from './useEnterShop';

export function ChooseShopScreen({navigation, route}: AuthScreenProps<'ChooseShop'>): ReactNode {
  const {token, memberships, deactivatedBusinessNames} = route.params;
  const {t} = useTranslation();
  const shopEntry = useAsyncAction(useEnterShop());

  return (
    <Screen
      title={t(memberships.length > 0 ? 'auth.chooseShop' : 'auth.deactivatedTitle')}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t('auth.openNewShop')}
          isDisabled={shopEntry.isPending}
          onPress={() => navigation.navigate('CreateBusiness', {token})}
        />
      }>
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
      {deactivatedBusinessNames.map((businessName, index) => (
        <Notice key={index} tone="warning" message={t('auth.deactivated', {businessName})} />
      ))}
    </Screen>
  );
}
