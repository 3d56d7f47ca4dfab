import {buildTradeInPayload} from '../../../../dev/fixtures';
import {generateId} from '../entities/ids';
import {getRequiredRole, OPERATION_TYPES, parseOperation} from './registry';

test.each([
  ['cashier', ['customer.create', 'customer.update', 'sale.create', 'instalment.collect']],
  ['service_desk', ['rma.create', 'rma.transition']],
  ['buyer', ['tradeIn.create']],
  [
    'stock_clerk',
    [
      'product.create',
      'product.update',
      'stock.receiveUnits',
      'stock.receiveBulk',
      'stock.adjustBulk',
      'stock.writeOffUnit',
      'stock.restockUnit',
    ],
  ],
])('the %s role allows only its own operations', (role, expectedTypes) => {
  expect(OPERATION_TYPES.filter(type => getRequiredRole(type) === role)).toEqual(expectedTypes);
});

describe('parseOperation', () => {
  test.each(['sale.delete', 'constructor'])('rejects the type %s', operationType => {
    expect(() => parseOperation({operationType, payload: {}})).toThrow('invalid_operation');
  });

  test.each(OPERATION_TYPES)('rejects an empty payload of %s', operationType => {
    expect(() => parseOperation({operationType, payload: {}})).toThrow('invalid_operation');
  });

  test('names an invalid NID by its field and not by its value', () => {
    const payload = buildTradeInPayload({
      branchId: generateId(),
      productId: generateId(),
      sellerNid: '55123456789',
    });

    expect(() => parseOperation({operationType: 'tradeIn.create', payload})).toThrow(
      new Error(
        'invalid_operation: payload of tradeIn.create is invalid: ✖ invalid_nid\n  → at sellerNid',
      ),
    );
  });
});
