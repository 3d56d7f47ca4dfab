import {getDhakaDate, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../../components';
import {useShopProfile} from '../../../context/ShopProfileContext';
import {useListBranchesQuery} from '../../../features/shopApi';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {joinDetails} from '../../../i18n/joinDetails';
import {UnitBadges} from '../../../components/stock/UnitBadges';

/** Opens the unit. It names the unit's branch unless that is the device's own. */
export function UnitCard({unit}: {unit: StockUnit}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const navigation = useRootNavigation();
  const {branch: deviceBranch} = useShopProfile();
  const {data: branches} = useListBranchesQuery();
  const otherBranch = branches?.find(({id}) => id === unit.branchId && id !== deviceBranch.id);
  return (
    <ListCard
      icon="barcode-outline"
      title={unit.serial}
      subtitle={joinDetails(
        t('inventory.unit.receivedOn', {date: formatDate(getDhakaDate(unit.receivedAt))}),
        otherBranch?.name,
      )}
      onPress={() => navigation.navigate('UnitDetail', {stockUnitId: unit.id})}>
      <UnitBadges unit={unit} />
    </ListCard>
  );
}
