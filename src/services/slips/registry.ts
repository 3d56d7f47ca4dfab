import {claimSlip} from './claimSlip';
import {collectionSlip} from './collectionSlip';
import {replacementSlip} from './replacementSlip';

/** Each slip listed here is previewed, printed and shared by the `Slip` route. */
export const SLIP_DEFINITIONS = {
  claimSlip,
  collectionSlip,
  replacementSlip,
};

export type SlipType = keyof typeof SLIP_DEFINITIONS;
