import {applyKeypadKey, EXACT_CASH, getTenderedAmount, listLikelyAmounts} from './cashEntry';

describe('applyKeypadKey', () => {
  test.each([
    ['appends digits', '1000', '1000'],
    ['drops leading zeros', '007', '7'],
    ['starts a fraction with zero', '.5', '0.5'],
    ['keeps a trailing decimal point', '12.', '12.'],
    ['ignores a second decimal point', '1.2.5', '1.25'],
    ['ignores a third decimal', '1.259', '1.25'],
    ['ignores a digit beyond the amount limit', '9999999999', '999999999'],
  ])('%s', (_title, keys, expectedText) => {
    expect([...keys].reduce(applyKeypadKey, EXACT_CASH)).toEqual({
      type: 'typed',
      text: expectedText,
    });
  });

  test('replaces a preset amount with the next digit', () => {
    expect(applyKeypadKey({type: 'preset', amountMinor: 500_00}, '2')).toEqual({
      type: 'typed',
      text: '2',
    });
  });

  test.each([
    [
      {type: 'typed', text: '120'},
      {type: 'typed', text: '12'},
    ],
    [{type: 'typed', text: '1'}, {type: 'exact'}],
    [{type: 'preset', amountMinor: 500_00}, {type: 'exact'}],
  ])('changes %j to %j on backspace', (entry, expected) => {
    expect(applyKeypadKey(entry, 'backspace')).toEqual(expected);
  });
});

describe('getTenderedAmount', () => {
  test.each([
    [{type: 'exact'}, 850_00],
    [{type: 'preset', amountMinor: 1_000_00}, 1_000_00],
    [{type: 'typed', text: '900.'}, 900_00],
    [{type: 'typed', text: '900.5'}, 900_50],
  ])('reads %j as %i when 850.00 is due', (entry, expectedMinor) => {
    expect(getTenderedAmount(entry, 850_00)).toBe(expectedMinor);
  });
});

describe('listLikelyAmounts', () => {
  test.each([
    [96_66, [100_00, 500_00, 1_000_00]],
    [150_00, [200_00, 500_00, 1_000_00]],
    [500_00, [1_000_00, 2_000_00, 3_000_00]],
    [850_00, [900_00, 1_000_00, 2_000_00]],
    [24_500_00, [25_000_00, 26_000_00, 30_000_00]],
    [1_234_00, [1_300_00, 1_500_00, 2_000_00]],
    [43_000_00, [44_000_00, 45_000_00, 50_000_00]],
    [99_99_99_999_99, []],
  ])('lists round amounts above %i', (dueMinor, expected) => {
    expect(listLikelyAmounts(dueMinor)).toEqual(expected);
  });
});
