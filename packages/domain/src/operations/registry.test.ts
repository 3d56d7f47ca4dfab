import {buildTradeInPayload} from '../../../../dev/fixtures';
import {generateId} from '../entities/ids';
import {hasRole, ROLES} from '../entities/shop';
import {getRequiredRole, OPERATION_TYPES, parseOperation} from './registry';

test.each([
  ['sale.create', ['owner', 'cashier']],
  ['stock.receiveUnits', ['owner', 'stock_clerk']],
  ['rma.create', ['owner', 'service_desk']],
  ['tradeIn.create', ['owner', 'buyer']],
  ['sale.void', ['owner']],
  ['sale.return', ['owner']],
  ['business.update', ['owner']],
])('%s is allowed for the roles %p only', (operationType, expectedRoles) => {
  const allowedRoles = ROLES.filter(role => hasRole([role], getRequiredRole(operationType)));

  expect(allowedRoles).toEqual(expectedRoles);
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
