import {claimSlip} from './claimSlip';
import {replacementSlip} from './replacementSlip';

/** Each slip listed here is previewed, printed and shared by the `Slip` route. */
export const SLIP_DEFINITIONS = {
  claimSlip,
  replacementSlip,
};

export type SlipType = keyof typeof SLIP_DEFINITIONS;
