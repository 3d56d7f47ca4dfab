import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculateCartTotals} from '../../../cart/cart';
import {formatItemCount} from '../../../cart/quantityText';
import {AppText, Button, Card, Column, Row} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import type {HeldCart} from '../../../services/cart.service';

interface HeldCartCardProps extends HeldCart {
  onResume(): void;
  onDiscard(): void;
}

export function HeldCartCard({cart, heldAt, onResume, onDiscard}: HeldCartCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime, formatMoney, formatProductName} = useFormatters();
  const {totalMinor} = calculateCartTotals(cart);
  return (
    <Card>
      <Column>
        <Row gap="md">
          <Column isFlexible>
            <AppText isBold>{cart.customer?.name ?? t('common.walkInCustomer')}</AppText>
          </Column>
          <AppText isBold>{formatMoney(totalMinor)}</AppText>
        </Row>
        <AppText size="small" numberOfLines={2}>
          {cart.lines.map(formatProductName).join(', ')}
        </AppText>
        <AppText size="small" color="textSecondary">
          {formatItemCount(t, cart.lines)} · {formatDateTime(heldAt)}
        </AppText>
      </Column>
      <Row gap="sm">
        <Button
          isFlexible
          variant="secondaryDanger"
          label={t('cart.discard.action')}
          onPress={onDiscard}
        />
        <Button isFlexible variant="secondary" label={t('cart.held.resume')} onPress={onResume} />
      </Row>
    </Card>
  );
}
