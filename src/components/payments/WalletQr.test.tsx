import {screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import {selectOption} from '../../../__tests__/support/appDriver';
import {renderCheckout, setUpShopWithCart} from '../../../__tests__/support/checkoutDriver';
import {decodeScanRegion} from '../../platform/native/camera/scanDecoder';

const MERCHANT_PAYLOAD =
  '00020101021126330011com.example0114017000000001015802BD5912Nodi Gadgets6304A1B2';
const BENGALI_PAYLOAD = 'https://example.com/pay?shop=নদী&branch=1';
const MODULE_PIXELS = 4;
const MARGIN_PIXELS = 32;
const IMAGE_SIDE_PIXELS = 320;

/** Rasterizes and decodes an SVG path in which each stroke is a horizontal run of dark modules. */
function decodeQrPath({d, strokeWidth}) {
  const pixels = new Int32Array(IMAGE_SIDE_PIXELS ** 2).fill(0xffffff);
  for (const [, ...coordinates] of d.matchAll(/M(\S+) (\S+) L(\S+)/g)) {
    const [startX, centerY, endX] = coordinates.map(
      coordinate => MARGIN_PIXELS + Math.round((coordinate / strokeWidth) * MODULE_PIXELS),
    );
    for (let y = centerY - MODULE_PIXELS / 2; y < centerY + MODULE_PIXELS / 2; y += 1) {
      pixels.fill(0, y * IMAGE_SIDE_PIXELS + startX, y * IMAGE_SIDE_PIXELS + endX);
    }
  }
  return decodeScanRegion(
    {buffer: pixels.buffer, width: IMAGE_SIDE_PIXELS, height: IMAGE_SIDE_PIXELS},
    'qr',
  );
}

async function renderCheckoutWithQr(walletBQrPayload: string | null) {
  const {device} = await setUpShopWithCart();
  await device.commitOperation('branch.update', {
    id: device.session.branchId,
    changes: {walletQrPayload: MERCHANT_PAYLOAD, walletBQrPayload},
  });
  await renderCheckout(device);
}

describe('WalletQr', () => {
  test('names the wallet in a caption', async () => {
    await renderCheckoutWithQr(null);

    await selectOption('bKash');

    expect(screen.getByText('Scan with bKash')).toBeOnTheScreen();
  });

  test('does not show the bKash QR for Nagad', async () => {
    await renderCheckoutWithQr(null);

    await selectOption('Nagad');

    expect(screen.queryByRole('img', {name: /QR code$/})).toBeNull();
    expect(screen.getByText(/^This branch has no Nagad QR/)).toBeOnTheScreen();
  });

  test.each([
    ['bKash', BENGALI_PAYLOAD, MERCHANT_PAYLOAD],
    ['Nagad', BENGALI_PAYLOAD, BENGALI_PAYLOAD],
  ])(
    'encodes the %s payload unchanged when walletBQrPayload is %j',
    async (wallet, walletBQrPayload, expectedPayload) => {
      await renderCheckoutWithQr(walletBQrPayload);

      await selectOption(wallet);

      const path = screen.getByRole('img', {name: `${wallet} QR code`}).findByType(Path);
      expect(decodeQrPath(path.props)).toBe(expectedPayload);
    },
  );
});
