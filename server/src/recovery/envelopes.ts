// Devices keep the server's data in a form that they can neither read nor alter.
import {deflateRawSync, inflateRawSync} from 'node:zlib';
import type {OutboxOp} from '@torit/domain';
import type {DataCipher} from '../security/dataCipher';
import type {JournalEntry, JournalHead} from '../store/recoveryRows';

/** The last commit that a device has seen. It also identifies the device in a recovery. */
export interface Checkpoint extends Pick<JournalHead, 'commitId' | 'entryIndex' | 'generation'> {
  deviceId: string;
}

export interface RecoveryRecord {
  /** The latest commit when the record was made. */
  commitId: string;
  entries: JournalEntry[];
  operations: OutboxOp[];
}

interface ContentByType {
  checkpoint: Checkpoint;
  record: RecoveryRecord;
  operation: OutboxOp;
}

export function encryptEnvelope<Type extends keyof ContentByType>(
  cipher: DataCipher,
  businessId: string,
  contentType: Type,
  content: ContentByType[Type],
): string {
  const compressedJson = deflateRawSync(JSON.stringify({contentType, content}));
  return cipher.encryptBytes(businessId, compressedJson).toString('base64url');
}

/** Returns null unless this server's key encrypted `envelope` for `businessId` and `contentType`. */
export function decryptEnvelope<Type extends keyof ContentByType>(
  cipher: DataCipher,
  businessId: string,
  contentType: Type,
  envelope: string,
): ContentByType[Type] | null {
  let compressedJson: Buffer;
  try {
    compressedJson = cipher.decryptBytes(businessId, Buffer.from(envelope, 'base64url'));
  } catch {
    return null;
  }
  const plaintext = JSON.parse(inflateRawSync(compressedJson).toString());
  return plaintext.contentType === contentType ? plaintext.content : null;
}
