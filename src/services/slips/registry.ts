import {claimSlip} from './claimSlip';
import {collectionSlip} from './collectionSlip';
import {dayCloseSlip} from './dayCloseSlip';
import {replacementSlip} from './replacementSlip';

/** Each slip listed here is previewed, printed and shared by the `Slip` route. */
export const SLIP_DEFINITIONS = {
  claimSlip,
  collectionSlip,
  dayCloseSlip,
  replacementSlip,
};

export type SlipType = keyof typeof SLIP_DEFINITIONS;
