import {hasRole} from './shop';

test.each([
  [['owner'], 'buyer', true],
  [['cashier', 'buyer'], 'buyer', true],
  [['cashier'], 'buyer', false],
  [['cashier', 'stock_clerk', 'service_desk', 'buyer'], 'owner', false],
])('hasRole(%j, %j) is %p', (roles, requiredRole, expectedResult) => {
  expect(hasRole(roles, requiredRole)).toBe(expectedResult);
});
