import {buildCustomer} from '../../dev/fixtures';
import {findMissingBuyerDetail} from './buyerDetails';

describe('findMissingBuyerDetail', () => {
  test.each([
    ['nothing at exactly 25,000', 25_000_00, null, null],
    ['a customer above 25,000', 25_000_01, null, 'customer'],
    ['the address of a customer without one', 25_000_01, buildCustomer(), 'address'],
    ['nothing of a customer with an address', 25_000_01, buildCustomer({address: 'Dhaka'}), null],
  ])('requests %s', (_title, totalMinor, customer, expected) => {
    expect(findMissingBuyerDetail(totalMinor, customer)).toBe(expected);
  });
});
