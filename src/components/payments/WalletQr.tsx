import type {WalletMethod} from '@torit/domain';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {AppText, Column, Notice, Row} from '..';
import {useShopProfile} from '../../context/ShopProfileContext';
import {createStylesHook, RADII, TABLET_MIN_WIDTH} from '../../theme';
import {useIsCompactLayout} from '../../hooks/useIsCompactLayout';

const TABLET_SIZE = 200;
const REGULAR_SIZE = 148;
const COMPACT_SIZE = 128;
// Scanners expect a margin of 4 modules. A payload of over 26 bytes is at least 29 modules wide.
const QUIET_ZONE_FRACTION = 4 / 29;

interface WalletQrImageProps {
  method: WalletMethod;
  payload: string;
}

/** Black on white in both themes, as scanners expect. */
export function WalletQrImage({method, payload}: WalletQrImageProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const phoneSize = useIsCompactLayout() ? COMPACT_SIZE : REGULAR_SIZE;
  const size = useWindowDimensions().width >= TABLET_MIN_WIDTH ? TABLET_SIZE : phoneSize;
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

/** The branch's merchant QR for `method`, beside its caption and `children`. */
export function WalletQr({method, children}: PropsWithChildren<{method: WalletMethod}>): ReactNode {
  const {t} = useTranslation();
  const {walletQrPayload, walletBQrPayload} = useShopProfile().branch;
  const payload = method === 'walletA' ? walletQrPayload : walletBQrPayload;
  const wallet = t(`labels.paymentMethod.${method}`);

  if (payload === null) {
    return (
      <>
        {children}
        <Notice tone="neutral" icon="qr-code-outline" message={t('checkout.noQr', {wallet})} />
      </>
    );
  }
  return (
    <Row gap="md">
      <WalletQrImage method={method} payload={payload} />
      <Column isFlexible gap="xs">
        <AppText isBold>{t('checkout.qrCaption', {wallet})}</AppText>
        {children}
      </Column>
    </Row>
  );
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
