import {barcodeSchema, hasImeiFormat, LIMITS, normalizeSerial, type StockUnit} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, type ButtonAction} from '../../../components';
import {useHasRole} from '../../../context/ShopProfileContext';
import type {Refusal} from '../../../features/sellOutcome';
import {useErrorMessages} from '../../../hooks/useErrorMessages';
import {useFormatters} from '../../../hooks/useFormatters';
import {useRootNavigation} from '../../../hooks/useRootNavigation';
import {useUnitLocationFormatter} from '../../../hooks/useUnitLocationFormatter';
import {useCartMessages} from '../useCartMessages';

interface RefusalNoticeProps {
  refusal: Refusal;
  onReceiveAndSell(serial: string): void;
  onTransferAndSell(unit: StockUnit): void;
  /** Called before the notice's shortcut opens another screen. */
  onNavigate(): void;
}

/** Says why nothing was added, with a shortcut to the remedy if the role allows it. */
export function RefusalNotice({
  refusal,
  onReceiveAndSell,
  onTransferAndSell,
  onNavigate,
}: RefusalNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {formatProductName} = useFormatters();
  const formatUnitLocation = useUnitLocationFormatter();
  const {getLimitMessage, getStockCapMessage} = useCartMessages();
  const {getErrorMessage} = useErrorMessages();
  const navigation = useRootNavigation();
  const canManageStock = useHasRole('stock_clerk');

  function getMessage(): string {
    switch (refusal.reason) {
      case 'outOfStock':
        return t('sell.receiveStockFirst');
      case 'archived':
      case 'needsSerial':
        return t(`sell.code.${refusal.reason}`, {name: formatProductName(refusal.product)});
      case 'stockCap':
        return getStockCapMessage(refusal.line, refusal.cartLines, refusal.stockCount);
      case 'limit':
        return getLimitMessage(refusal.limit);
      case 'unitInCart':
        return t('sell.code.inCart', {serial: refusal.match.unit.serial});
      case 'unitUnavailable':
        return formatUnitLocation(refusal.match);
      case 'unknownCode':
        return hasImeiFormat(normalizeSerial(refusal.code))
          ? t('sell.code.unknownImei', {serial: normalizeSerial(refusal.code)})
          : t('sell.code.unknown', {code: refusal.code.slice(0, LIMITS.serialLength)});
      case 'ambiguousCode':
        return t('sell.code.ambiguous');
      case 'failed':
        return getErrorMessage(refusal.error);
    }
  }

  function getShortcut(): ButtonAction | undefined {
    if (refusal.reason === 'outOfStock') {
      return {
        label: t('common.receiveStock'),
        onPress() {
          onNavigate();
          navigation.navigate('ReceiveStock', {productId: refusal.product.id});
        },
      };
    }
    if (refusal.reason === 'unitUnavailable' && refusal.match.unit.status === 'in_stock') {
      return {
        label: t('inventory.transfer.moveHere'),
        onPress: () => onTransferAndSell(refusal.match.unit),
      };
    }
    if (refusal.reason !== 'unknownCode') {
      return undefined;
    }
    const code = normalizeSerial(refusal.code);
    if (hasImeiFormat(code)) {
      return {label: t('sell.receiveAndSell'), onPress: () => onReceiveAndSell(code)};
    }
    return {
      label: t('sell.addProduct'),
      onPress() {
        onNavigate();
        navigation.navigate('ProductForm', {initialBarcode: barcodeSchema.safeParse(code).data});
      },
    };
  }

  return (
    <Notice
      tone="error"
      message={getMessage()}
      action={canManageStock ? getShortcut() : undefined}
    />
  );
}
