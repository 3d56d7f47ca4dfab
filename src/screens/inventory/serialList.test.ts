import {
  addSerial,
  confirmSerial,
  containsSerial,
  EMPTY_SERIAL_LIST,
  isListFull,
  removeUnit,
  setDualImei,
  skipSecondarySerial,
} from './serialList';

const DUAL_IMEI_LIST = setDualImei(EMPTY_SERIAL_LIST, true);

test('pairs consecutive serials when each unit has two IMEIs', () => {
  const list = ['A1', 'A2', 'B1', 'B2'].reduce(addSerial, DUAL_IMEI_LIST);

  expect(list.units).toEqual([
    {serial: 'B1', secondarySerial: 'B2'},
    {serial: 'A1', secondarySerial: 'A2'},
  ]);
});

test('asks for the IMEI 2 of the newest unit when two IMEIs are enabled', () => {
  expect(setDualImei(addSerial(EMPTY_SERIAL_LIST, 'A1'), true).incompleteSerial).toBe('A1');
});

test('starts a new unit after IMEI 2 is skipped', () => {
  const list = addSerial(skipSecondarySerial(addSerial(DUAL_IMEI_LIST, 'A1')), 'B1');

  expect(list.units.map(unit => unit.serial)).toEqual(['B1', 'A1']);
});

test('starts a new unit after the incomplete unit is removed', () => {
  const list = addSerial(removeUnit(addSerial(DUAL_IMEI_LIST, 'A1'), 'A1'), 'B1');

  expect(list.units).toEqual([{serial: 'B1', secondarySerial: null}]);
});

test('adds a serial once when it is confirmed twice', () => {
  const list = confirmSerial(confirmSerial({...EMPTY_SERIAL_LIST, unconfirmedSerial: 'A1'}));

  expect(list.units).toEqual([{serial: 'A1', secondarySerial: null}]);
});

test('contains a serial that is listed as an IMEI 2', () => {
  expect(containsSerial(['A1', 'A2'].reduce(addSerial, DUAL_IMEI_LIST), 'A2')).toBe(true);
});

test.each([
  [999, false],
  [1000, true],
])('after %d paired IMEIs, isListFull is %s', (serialCount, isFull) => {
  const serials = Array.from({length: serialCount}, (_, index) => `SN${index}`);

  expect(isListFull(serials.reduce(addSerial, DUAL_IMEI_LIST))).toBe(isFull);
});
