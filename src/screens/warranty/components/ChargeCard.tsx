import {getSaleNumber, getUnpaidCharge, isChargePaid} from '@torit/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, DetailRow, Notice} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import type {ClaimRecord} from '../../../services/rmaClaim.service';
import {useRepairCheckout} from '../useRepairCheckout';
import {ChargeSheet} from './ChargeSheet';

export function ChargeCard({record}: {record: ClaimRecord}): ReactNode {
  const {claim, chargeSales} = record;
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const canSell = useHasRole('cashier');
  const {addToCart, errorMessage} = useRepairCheckout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const isPaid = isChargePaid(claim);
  const isPayable = getUnpaidCharge(claim) > 0;
  return (
    <Card title={t('warranty.charge.title')}>
      {claim.chargeMinor !== null && (
        <DetailRow
          isEmphasized
          label={t(isPaid ? 'warranty.charge.charged' : 'warranty.charge.unpaid')}
          value={formatMoney(claim.chargeMinor)}
        />
      )}
      {chargeSales.map(sale => (
        <DetailRow key={sale.id} label={t('warranty.sale.receipt')} value={getSaleNumber(sale)} />
      ))}
      {isPayable && !canSell && <Notice tone="accent" message={t('warranty.charge.atCounter')} />}
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      {isPayable && canSell && (
        <Button
          variant="secondary"
          icon="cart-outline"
          label={t('warranty.charge.addToCart')}
          onPress={() => addToCart(record)}
        />
      )}
      {!isPaid && (
        <Button
          variant="text"
          label={t(claim.chargeMinor === null ? 'warranty.charge.set' : 'warranty.charge.change')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && !isPaid && (
        <ChargeSheet
          claim={claim}
          title={t('warranty.charge.title')}
          submitLabel={t('common.save')}
          onSaved={closeSheet}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
