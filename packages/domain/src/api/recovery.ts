import {z} from 'zod';
import {LIMITS} from '../validation/limits';
import type {DeviceSummary} from './auth';

/** Carries the `checkpoint` that a device received last. */
export const CHECKPOINT_HEADER = 'x-checkpoint';

/** How long a device keeps a recovery record. */
export const RECORD_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Part of a sync response. A device stores it in the transaction that stores the response. */
export interface JournalUpdate {
  checkpoint: string;
  /** The journal entries since the request's checkpoint, and the operations that it confirmed. */
  encryptedRecord: string;
  serverTime: string;
}

const recordSchema = z.object({recordIndex: z.int32().positive(), encryptedRecord: z.string()});

/** The body of `POST /sync/recovery`: `poll`, or the upload that the last response asked for. */
export const recoveryRequestSchema = z.discriminatedUnion('stepType', [
  z.object({stepType: z.literal('poll')}),
  z.object({stepType: z.literal('uploadFirstRecord'), records: z.array(recordSchema).max(1)}),
  z.object({
    stepType: z.literal('uploadRecords'),
    beforeIndex: z.int32().nullable(),
    /** The newest records below `beforeIndex`, newest first. Empty if there are none. */
    records: z.array(recordSchema).max(LIMITS.pushOperationCount),
  }),
  z.object({
    stepType: z.literal('uploadOutbox'),
    /** The oldest queued operations, which the server may have committed without the device knowing. */
    queuedOperations: z.array(z.unknown()).max(LIMITS.pushOperationCount),
  }),
]);
export type RecoveryRequest = z.output<typeof recoveryRequestSchema>;

/** The response of `POST /sync/recovery`: what the device does next. */
export type RecoveryStep =
  | {stepType: 'poll'}
  | {stepType: 'uploadFirstRecord'}
  | {stepType: 'uploadRecords'; beforeIndex: number | null}
  | {stepType: 'uploadOutbox'}
  | {stepType: 'wait'; awaitedDevices: DeviceSummary[]}
  | {stepType: 'resume'}
  | {
      /** The device has seen lost commits, and downloads the shop again. */
      stepType: 'download';
      checkpoint: string;
      /** Null if the device's registration was not recovered. */
      deviceNumber: number | null;
    };
