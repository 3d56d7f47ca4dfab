import {hmac} from '@noble/hashes/hmac.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';
import type {Platform} from '../platform';

export const PIN_LENGTH = 4;
/** After this many wrong PINs in a row, only an email code unlocks the account. */
export const MAX_PIN_FAILURE_COUNT = 10;

const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`);
const UNDELAYED_FAILURE_COUNT = 4;
const DELAY_STEP_MS = 30_000;
const SALT_BYTE_COUNT = 16;

/** The hash is fast, because no cost protects four digits. The Keychain protects the verifier. */
export interface PinVerifier {
  saltHex: string;
  hashHex: string;
}

function hashPin(pin: string, saltHex: string): string {
  if (!PIN_PATTERN.test(pin)) {
    throw new RangeError(`pin is not ${PIN_LENGTH} ASCII digits`);
  }
  return bytesToHex(hmac(sha256, hexToBytes(saltHex), Uint8Array.from([...pin], Number)));
}

export function createPinVerifier(platform: Platform, pin: string): PinVerifier {
  const saltHex = bytesToHex(platform.getRandomBytes(SALT_BYTE_COUNT));
  return {saltHex, hashHex: hashPin(pin, saltHex)};
}

export function isPinCorrect(verifier: PinVerifier | null, pin: string): boolean {
  return verifier !== null && hashPin(pin, verifier.saltHex) === verifier.hashHex;
}

/** Returns the time between the last of `failureCount` wrong PINs and the next attempt. */
export function calculatePinDelayMs(failureCount: number): number {
  return Math.max(0, failureCount - UNDELAYED_FAILURE_COUNT) * DELAY_STEP_MS;
}
