import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import type {PickedFile} from '../files';

/** iOS keeps a picked file readable until its access is released, which the next pick does. */
let accessedUris: string[] = [];

/** `fetch` reads both content: and file: URIs. */
async function readBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    // The default mode, 'import', copies the file on iOS before its size is known.
    const [{uri, name, type, size}] = await pick({mode: 'open'});
    await releaseSecureAccess(accessedUris.filter(accessedUri => accessedUri !== uri));
    accessedUris = [uri];
    return {
      fileName: name ?? '',
      mimeType: type,
      sizeBytes: size,
      readBytes: () => readBytes(uri),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
