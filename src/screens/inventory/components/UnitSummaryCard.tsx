import {isWarrantyValid} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Column, DetailRow, Notice} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useDhakaDate} from '../../../hooks/useDhakaDate';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import type {UnitDetail} from '../../../services/unitDetail.service';
import {UnitBadges} from '../../../components/stock/UnitBadges';
import {UnitRow} from '../../../components/stock/UnitRow';

function WarrantyNotice({warrantyUntil}: {warrantyUntil: string | null}): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const isValid = isWarrantyValid(warrantyUntil, useDhakaDate());
  if (warrantyUntil === null) {
    return <Notice tone="neutral" message={t('inventory.product.noWarranty')} />;
  }
  const date = formatDate(warrantyUntil);
  return isValid ? (
    <Notice
      tone="success"
      icon="shield-checkmark-outline"
      message={t('inventory.unit.warrantyUntil', {date})}
    />
  ) : (
    <Notice tone="warning" message={t('inventory.unit.warrantyEnded', {date})} />
  );
}

export function UnitSummaryCard({detail}: {detail: UnitDetail}): ReactNode {
  const {unit, product, branch} = detail;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const navigation = useRootNavigation();
  const isStockClerk = useHasRole('stock_clerk');
  const openProduct = (): void => navigation.navigate('ProductDetail', {productId: unit.productId});
  return (
    <Card>
      <UnitRow unit={unit} product={product} onPress={isStockClerk ? openProduct : undefined}>
        <UnitBadges unit={unit} />
      </UnitRow>
      <Column gap="sm">
        {unit.secondarySerial !== null && (
          <DetailRow label={t('inventory.secondarySerial')} value={unit.secondarySerial} />
        )}
        {branch && <DetailRow label={t('inventory.unit.branch')} value={branch.name} />}
        {unit.supplier !== null && (
          <DetailRow label={t('inventory.supplier')} value={unit.supplier} />
        )}
        {isStockClerk && (
          <DetailRow label={t('inventory.product.cost')} value={formatMoney(unit.costMinor)} />
        )}
        {unit.resalePriceMinor !== null && (
          <DetailRow
            label={t('inventory.product.price')}
            value={formatMoney(unit.resalePriceMinor)}
          />
        )}
      </Column>
      {unit.currentSaleId !== null && <WarrantyNotice warrantyUntil={unit.warrantyUntil} />}
    </Card>
  );
}
