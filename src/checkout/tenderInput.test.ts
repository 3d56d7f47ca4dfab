import {validateTenderInput} from './tenderInput';

const OTHER_TENDERS = [
  {method: 'walletA', trxId: 'USED1234'},
  {method: 'card', trxId: 'REF-1'},
];

describe('validateTenderInput', () => {
  test.each([
    ['cash', 'ABCD1234', null],
    ['card', ' ', null],
    ['card', 'ref-1', 'REF-1'],
    ['walletA', ' abcd ১২৩৪ ', 'ABCD1234'],
    ['walletB', 'USED1234', 'USED1234'],
  ])('accepts %s with %j', (method, trxIdText, expectedTrxId) => {
    expect(validateTenderInput({method, trxIdText}, OTHER_TENDERS).tender).toEqual({
      method,
      trxId: expectedTrxId,
    });
  });

  test.each([
    ['walletA', ' ', 'missing_trx_id'],
    ['walletA', 'ABC1234', 'invalid_trx_id'],
    ['walletB', 'ABCDEFG123456', 'invalid_trx_id'],
    ['walletA', 'used1234', 'duplicate_trx_id'],
    ['card', '4111 1111 1111 1111', 'invalid_card_reference'],
  ])('refuses %s with %j as %s', (method, trxIdText, expectedIssue) => {
    expect(validateTenderInput({method, trxIdText}, OTHER_TENDERS).issue).toBe(expectedIssue);
  });
});
