import {LIMITS, type StockUnit} from '@torit/domain';

export type UnitSerials = Pick<StockUnit, 'serial' | 'secondarySerial'>;

export interface SerialRefusal {
  serial: string;
  message: string;
}

/** The unsaved units of a delivery. */
export interface SerialList {
  /** Newest first. */
  units: UnitSerials[];
  /** The serial of the unit that takes the next entry as its IMEI 2. */
  incompleteSerial: string | null;
  /** Whether each new unit asks for its IMEI 2. */
  isDualImei: boolean;
  /** No other serial is accepted until this one is confirmed or edited. */
  unconfirmedSerial: string | null;
  /** The serials of the latest entry that were not added. */
  refusals: SerialRefusal[];
  /** Set by a refusal while IMEIs come in pairs, because the next codes would pair across boxes. */
  isStopped: boolean;
  /** The rest of a pasted list, after the serial that is unconfirmed or that stopped the entry. */
  queuedSerials: string[];
}

export const EMPTY_SERIAL_LIST: SerialList = {
  units: [],
  incompleteSerial: null,
  isDualImei: false,
  unconfirmedSerial: null,
  refusals: [],
  isStopped: false,
  queuedSerials: [],
};

export function isAcceptingSerials({isStopped, unconfirmedSerial}: SerialList): boolean {
  return !isStopped && unconfirmedSerial === null;
}

/** Returns the serials that were entered and not added, in their order. */
export function listPendingSerials({
  refusals,
  unconfirmedSerial,
  queuedSerials,
}: SerialList): string[] {
  return refusals.map(refusal => refusal.serial).concat(unconfirmedSerial ?? [], queuedSerials);
}

export function clearPendingSerials(list: SerialList): SerialList {
  return {...list, refusals: [], isStopped: false, unconfirmedSerial: null, queuedSerials: []};
}

export function containsSerial({units}: SerialList, serial: string): boolean {
  return units.some(unit => unit.serial === serial || unit.secondarySerial === serial);
}

export function isListFull({units, incompleteSerial}: SerialList): boolean {
  return incompleteSerial === null && units.length >= LIMITS.receivedUnitCount;
}

/** Adds `serial` as the awaited IMEI 2, or else as a new unit. */
export function addSerial(list: SerialList, serial: string): SerialList {
  if (list.incompleteSerial !== null) {
    const units = list.units.map(unit =>
      unit.serial === list.incompleteSerial ? {...unit, secondarySerial: serial} : unit,
    );
    return {...list, units, incompleteSerial: null};
  }
  return {
    ...list,
    units: [{serial, secondarySerial: null}, ...list.units],
    incompleteSerial: list.isDualImei ? serial : null,
  };
}

export function confirmSerial(list: SerialList): SerialList {
  return list.unconfirmedSerial === null
    ? list
    : addSerial({...list, unconfirmedSerial: null}, list.unconfirmedSerial);
}

export function removeUnit(list: SerialList, serial: string): SerialList {
  return {
    ...list,
    units: list.units.filter(unit => unit.serial !== serial),
    incompleteSerial: list.incompleteSerial === serial ? null : list.incompleteSerial,
  };
}

/** Discards the other IMEI of the unit that stopped the entry, whether it is listed or queued. */
export function skipRefusedUnit(list: SerialList): SerialList {
  if (!list.isStopped) {
    return list;
  }
  const resumedList = {...list, refusals: [], isStopped: false};
  return list.incompleteSerial === null
    ? {...resumedList, queuedSerials: list.queuedSerials.slice(list.isDualImei ? 1 : 0)}
    : removeUnit(resumedList, list.incompleteSerial);
}

export function skipSecondarySerial(list: SerialList): SerialList {
  return {...list, incompleteSerial: null};
}

/** Enabling it also asks for the IMEI 2 of the newest unit, if that has none. */
export function setDualImei(list: SerialList, isDualImei: boolean): SerialList {
  const newestUnit = list.units.at(0);
  const isIncomplete = isDualImei && newestUnit?.secondarySerial === null;
  return {...list, isDualImei, incompleteSerial: isIncomplete ? newestUnit.serial : null};
}
