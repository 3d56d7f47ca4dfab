import fc from 'fast-check';
import {matchStatements} from './matchStatements';

function buildRow(trxId, amountMinor = 500_00, date = '2026-12-10') {
  return {trxId, amountMinor, date};
}

function buildPayment(trxId, amountMinor = 500_00, paymentDate = '2026-12-10') {
  return {trxId, amountMinor, paymentDate};
}

/** Returns the size of each group that is not empty. */
function countGroups(provider, payments, statements, month = '2026-12') {
  const groups = Object.entries(matchStatements({provider, month, payments, statements}));
  return Object.fromEntries(
    groups.map(([group, entries]) => [group, entries.length]).filter(([, count]) => count),
  );
}

test('sorts transactions into four groups', () => {
  const result = matchStatements({
    provider: 'walletA',
    month: '2026-12',
    payments: [buildPayment('A'), buildPayment('B'), buildPayment('C')],
    statements: [[buildRow('D'), buildRow('B', 450_00), buildRow('A')]],
  });

  expect(result).toMatchObject({
    matched: [{payment: {trxId: 'A'}, row: {trxId: 'A'}}],
    amountDiffers: [{payment: {trxId: 'B'}, row: {amountMinor: 450_00}}],
    onlyRecorded: [{payment: {trxId: 'C'}, row: null}],
    onlyInStatement: [{payment: null, row: {trxId: 'D'}}],
  });
});

describe('a wallet payment', () => {
  test.each([
    ['in two statements', [[buildRow('A')], [buildRow('A', 500_00, '2026-12-11')]], {matched: 1}],
    ['twice in one statement', [[buildRow('A'), buildRow('A')]], {matched: 1, onlyInStatement: 1}],
    ['after its charge', [[buildRow('A', 7_50), buildRow('A')]], {matched: 1, onlyInStatement: 1}],
    ['only as a refund', [[buildRow('A', -500_00)]], {onlyRecorded: 1, onlyInStatement: 1}],
  ])('that is listed %s', (_description, statements, expected) => {
    expect(countGroups('walletA', [buildPayment('A')], statements)).toEqual(expected);
  });

  test('matches a row whose numeric ID has lost its leading zeros', () => {
    expect(countGroups('walletA', [buildPayment('0012345678')], [[buildRow('12345678')]])).toEqual({
      matched: 1,
    });
  });

  test('does not share its row with another payment of the same ID', () => {
    expect(
      countGroups('walletA', [buildPayment('A'), buildPayment('A')], [[buildRow('A')]]),
    ).toEqual({matched: 1, onlyRecorded: 1});
  });

  test.each([
    ['2027-01-07', '2026-12', {matched: 1}],
    ['2027-01-07', '2027-01', {}],
    ['2027-01-08', '2026-12', {onlyRecorded: 1}],
    ['2027-01-08', '2027-01', {onlyInStatement: 1}],
  ])('of 31 December that settles on %s counts in %s as %j', (date, month, expected) => {
    const payments = [buildPayment('A', 500_00, '2026-12-31')];

    expect(countGroups('walletA', payments, [[buildRow('A', 500_00, date)]], month)).toEqual(
      expected,
    );
  });
});

describe('a card payment', () => {
  test.each([
    [[null], ['R1'], {matched: 1}],
    [['R1'], [''], {matched: 1}],
    [[null, 'R1'], ['R1', 'R2'], {matched: 2}],
    [['R1'], ['R2'], {onlyRecorded: 1, onlyInStatement: 1}],
    [[null], ['R1', 'R2'], {onlyRecorded: 1, onlyInStatement: 2}],
    [[null, null], [''], {onlyRecorded: 2, onlyInStatement: 1}],
  ])(
    'among %j, against rows %j of its date and amount, gives %j',
    (paymentIds, rowIds, expected) => {
      const payments = paymentIds.map(trxId => buildPayment(trxId));

      expect(countGroups('card', payments, [rowIds.map(trxId => buildRow(trxId))])).toEqual(
        expected,
      );
    },
  );

  test.each([
    ['2026-12-09', {onlyRecorded: 1, onlyInStatement: 1}],
    ['2026-12-13', {matched: 1}],
    ['2026-12-14', {onlyRecorded: 1, onlyInStatement: 1}],
  ])('of 10 December without a reference, against a row of %s, gives %j', (date, expected) => {
    expect(countGroups('card', [buildPayment(null)], [[buildRow('', 500_00, date)]])).toEqual(
      expected,
    );
  });

  test('with a repeated reference pairs with the row of its amount', () => {
    const payments = [buildPayment('R1', 100_00), buildPayment('R1', 200_00)];

    expect(
      countGroups('card', payments, [[buildRow('R1', 200_00), buildRow('R1', 100_00)]]),
    ).toEqual({matched: 2});
  });
});

test('every payment and row appears exactly once in the results of two months', () => {
  const rowsArbitrary = fc.array(
    fc.record({
      trxId: fc.constantFrom('', 'A', 'B'),
      amountMinor: fc.constantFrom(100, 200),
      date: fc.constantFrom('2026-12-22', '2026-12-31', '2027-01-01', '2027-01-09'),
    }),
  );
  const property = fc.property(rowsArbitrary, rowsArbitrary, (paymentRows, rows) => {
    const payments = paymentRows.map(row =>
      buildPayment(row.trxId || null, row.amountMinor, row.date),
    );

    const entries = ['2026-12', '2027-01'].flatMap(month =>
      Object.values(
        matchStatements({provider: 'card', month, payments, statements: [rows, rows]}),
      ).flat(),
    );

    expect(entries.filter(entry => entry.payment)).toHaveLength(payments.length);
    expect(entries.filter(entry => entry.row)).toHaveLength(rows.length);
  });

  fc.assert(property, {seed: 1});
});
