import {buildBulkProduct} from '../../../dev/fixtures';
import {calculateUnitCost, createBulkDeliverySchema} from './deliveryForms';

const PACKED_PRODUCT = buildBulkProduct({sellUnit: 'pack', packSize: 3, costMinor: 100_00});
const INPUT = {sellUnit: 'pack', quantity: '৪', unitCostMinor: '100', supplier: ''};
const schema = createBulkDeliverySchema(PACKED_PRODUCT);

test('converts packs to pieces and a total cost', () => {
  expect(schema.parse(INPUT)).toEqual({pieceCount: 12, totalCostMinor: 400_00, supplier: null});
});

test.each([
  ['quantity', '0', 'out_of_range: 1 to 333333'],
  ['quantity', '1.5', 'invalid_number'],
  ['quantity', '333334', 'out_of_range: 1 to 333333'],
  ['unitCostMinor', '999999999', 'amount_too_large'],
])('refuses %s %s as %s', (fieldName, text, message) => {
  const result = schema.safeParse({...INPUT, [fieldName]: text});

  expect(result.error?.issues).toMatchObject([{path: [fieldName], message}]);
});

test.each([
  ['pack', 100_00],
  ['piece', 33_33],
] as const)('one %s costs %d poisha', (sellUnit, expectedCostMinor) => {
  expect(calculateUnitCost(PACKED_PRODUCT, sellUnit)).toBe(expectedCostMinor);
});
