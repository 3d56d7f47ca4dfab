import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, ListRow} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {ReductionLimitRow} from './ReductionLimitRow';

export function OwnerSettings(): ReactNode {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const {business} = useShopProfile();
  return (
    <>
      <Card isList title={business.name}>
        <ListRow
          icon="storefront-outline"
          title={t('settings.identity.title')}
          onPress={() => navigation.navigate('ShopIdentity')}
        />
        <ListRow
          icon="location-outline"
          title={t('settings.branches.title')}
          subtitle={t('settings.branches.summary')}
          onPress={() => navigation.navigate('BranchList')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('receipt.settings.title')}
          subtitle={t('receipt.settings.summary')}
          onPress={() => navigation.navigate('ReceiptSettings')}
        />
        <ListRow
          icon="people-outline"
          title={t('settings.staff.title')}
          onPress={() => navigation.navigate('StaffList')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('devices.title')}
          subtitle={t('devices.summary')}
          onPress={() => navigation.navigate('DeviceList')}
        />
        <ReductionLimitRow />
        <ListRow
          icon="calendar-outline"
          title={t('settings.tenures.title')}
          onPress={() => navigation.navigate('EmiTenures')}
        />
        <ListRow
          icon="key-outline"
          title={t('settings.gateways.title')}
          subtitle={t('settings.gateways.summary')}
          onPress={() => navigation.navigate('GatewayCredentials')}
        />
      </Card>
      <Card isList title={t('account.title')}>
        <ListRow
          icon="download-outline"
          title={t('account.export.title')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListRow
          icon="trash-outline"
          iconTone="error"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
