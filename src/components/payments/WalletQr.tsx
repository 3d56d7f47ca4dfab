import type {WalletMethod} from '@torit/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Notice} from '..';
import {useShopProfile} from '../../context/ShopProfileContext';
import {createStylesHook, RADII} from '../../theme';
import {useIsCompactLayout} from '../../hooks/useIsCompactLayout';

const REGULAR_SIZE = 192;
const COMPACT_SIZE = 140;
// Scanners need a margin of 4 modules. The smallest symbol, of 21 modules, has the widest ones.
const QUIET_ZONE_FRACTION = 4 / 21;

interface WalletQrImageProps {
  method: WalletMethod;
  payload: string;
}

/** Black on white in both themes, as scanners expect. */
export function WalletQrImage({method, payload}: WalletQrImageProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const size = useIsCompactLayout() ? COMPACT_SIZE : REGULAR_SIZE;
  return (
    <View
      accessible
      role="img"
      aria-label={t('checkout.qrLabel', {wallet: t(`labels.paymentMethod.${method}`)})}
      style={[styles.frame, {padding: size * QUIET_ZONE_FRACTION}]}>
      <QRCode value={payload} size={size} color="black" backgroundColor="white" />
    </View>
  );
}

/** The merchant QR of the device's branch. */
export function WalletQr({method}: {method: WalletMethod}): ReactNode {
  const {t} = useTranslation();
  const {walletQrPayload, walletBQrPayload} = useShopProfile().branch;
  const payload = method === 'walletB' ? (walletBQrPayload ?? walletQrPayload) : walletQrPayload;
  const wallet = t(`labels.paymentMethod.${method}`);

  if (payload === null) {
    return <Notice tone="neutral" icon="qr-code-outline" message={t('checkout.noQr', {wallet})} />;
  }
  return <WalletQrImage method={method} payload={payload} />;
}

const useStyles = createStylesHook(colors => ({
  frame: {
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.card,
    backgroundColor: 'white',
  },
}));
