import type {Reduction} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {CartLine} from '../../../cart/cart';
import {AppText, Button, Column, DetailRow, Divider, Notice, Sheet} from '../../../components';
import {useHasRole, useShopProfile} from '../../../context/ShopProfileContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';

interface LargeReductionSheetProps {
  reduction: Reduction;
  lines: CartLine[];
  /** Saves the sale. */
  onAccept(): void;
  onClose(): void;
}

/** The step between Confirm and the save of a sale that exceeds the shop's reduction limit. */
export function LargeReductionSheet({
  reduction,
  lines,
  onAccept,
  onClose,
}: LargeReductionSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatModelName, formatMoney, formatPercent, formatPrice} = useFormatters();
  const navigation = useRootNavigation();
  const {reductionLimitPct} = useShopProfile().business;
  const isOwner = useHasRole('owner');
  const loweredLines = lines.filter(line => line.unitPriceMinor < line.listPriceMinor);

  function openCart(): void {
    onClose();
    navigation.navigate('Cart');
  }

  return (
    <Sheet
      title={t('checkout.reduction.title', {amount: formatPrice(reduction.reductionMinor)})}
      subtitle={t('checkout.reduction.limit', {rate: formatPercent(reductionLimitPct)})}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="confirm"
            label={t('checkout.reduction.accept', {total: formatPrice(reduction.totalMinor)})}
            onPress={onAccept}
          />
          {/* Last, so that a repeated tap on Confirm does not accept the reduction. */}
          <Button
            variant="secondary"
            label={t('checkout.reduction.checkPrices')}
            onPress={openCart}
          />
        </>
      }>
      <Column gap="xs">
        <DetailRow
          label={t('checkout.reduction.listValue')}
          value={formatMoney(reduction.listValueMinor)}
        />
        <DetailRow
          isEmphasized
          label={t('checkout.reduction.total')}
          value={formatMoney(reduction.totalMinor)}
          valueColor="warningText"
        />
      </Column>
      {!isOwner && <Notice tone="neutral" message={t('checkout.reduction.ownerNotice')} />}
      {loweredLines.length > 0 && <Divider />}
      {loweredLines.map(line => (
        <Column key={line.id}>
          <AppText size="label" isBold>
            {formatModelName(line)}
          </AppText>
          <AppText size="small" color="textSecondary">
            {t('checkout.reduction.line', {
              price: formatPrice(line.unitPriceMinor),
              listPrice: formatPrice(line.listPriceMinor),
            })}
          </AppText>
        </Column>
      ))}
    </Sheet>
  );
}
