/** The largest difference between a device's clock and the server's that counts as correct. */
export const CLOCK_TOLERANCE_MINUTES = 10;
export const CLOCK_TOLERANCE_MS = CLOCK_TOLERANCE_MINUTES * 60_000;
