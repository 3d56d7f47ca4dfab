import {setUpShop} from '../../__tests__/support/fakeShop';
import {buildCustomer} from '../../dev/fixtures';
import {searchCustomers} from './customer.service';
import {FIRST_PAGE} from './pagination';

// Keyboards type this letter either as U+09DF or as U+09AF with a nukta.
const PRECOMPOSED_NAME = 'রি\u09DFা স্টোর ২';
const CUSTOMERS = [
  {name: 'Rafi Traders', phone: '01712345678'},
  {name: '100% Mobile', phone: '01898765432'},
  {name: PRECOMPOSED_NAME, phone: null},
];

describe('searchCustomers', () => {
  let orm;

  beforeAll(async () => {
    const {device} = await setUpShop();
    for (const fields of CUSTOMERS) {
      await device.commitOperation('customer.create', buildCustomer(fields));
    }
    orm = device.session.database.orm;
  });

  test.each([
    ['', ['100% Mobile', 'Rafi Traders', PRECOMPOSED_NAME]],
    ['TRADERS rafi', ['Rafi Traders']],
    ['5678', ['Rafi Traders']],
    ['০১৭১২-৩৪', ['Rafi Traders']],
    ['+880 1712-345678', ['Rafi Traders']],
    ['+88017', ['Rafi Traders']],
    ['রি\u09AF\u09BCা', [PRECOMPOSED_NAME]],
    ['রি\u09DFা', [PRECOMPOSED_NAME]],
    ['স্টোর 2', [PRECOMPOSED_NAME]],
    ['%', ['100% Mobile']],
    ['karim', []],
  ])('matches %j', async (searchText, expectedNames) => {
    const customers = await searchCustomers(orm, searchText, FIRST_PAGE);

    expect(customers.map(customer => customer.name)).toEqual(expectedNames);
  });
});
