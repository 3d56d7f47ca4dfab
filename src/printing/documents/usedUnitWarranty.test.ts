import {getDocumentText} from '../../../__tests__/support/documents';
import {buildCart} from '../../../__tests__/support/carts';
import {setUpShop} from '../../../__tests__/support/fakeShop';
import {sellLines, stockSerializedProduct} from '../../../dev/devices';
import {buildTradeInPayload} from '../../../dev/fixtures';
import {createUnitCartLine} from '../../cart/cartLines';
import {loadActiveCart, saveActiveCart} from '../../services/cart.service';

const MODEL_TERMS = '1 year official warranty';

async function setUpUsedLine(resaleWarrantyMonths: number) {
  const {device} = await setUpShop();
  const product = await stockSerializedProduct(device, [], {warrantyTermsText: MODEL_TERMS});
  const {branchId} = device.session;
  await device.commitOperation(
    'tradeIn.create',
    buildTradeInPayload({branchId, productId: product.id, resaleWarrantyMonths}),
  );
  const [unit] = await device.listRows('stockUnits');
  return {device, line: createUnitCartLine(product, unit)};
}

// The 58 mm and 80 mm slips have the same blocks.
describe.each(['slip', 'a4'] as const)('the %s of a used unit', format => {
  test.each([
    [0, 'No warranty'],
    [3, 'Warranty until 07/04/2027'],
  ])('with %i months says "%s" instead of the model’s terms', async (months, expectedText) => {
    const {device, line} = await setUpUsedLine(months);

    const text = await getDocumentText(device, 'receipt', await sellLines(device, [line]), {
      format,
    });

    expect(text).toContain(expectedText);
    expect(text).not.toContain(MODEL_TERMS);
  });
});

test('a used line that release 1.0.0 stored in a cart loses the model’s terms', async () => {
  const {device, line} = await setUpUsedLine(0);
  await saveActiveCart(device.session, buildCart([{...line, warrantyTermsText: MODEL_TERMS}]));

  const {lines} = await loadActiveCart(device.session);

  expect(lines).toMatchObject([{warrantyMonths: 0, warrantyTermsText: ''}]);
});
