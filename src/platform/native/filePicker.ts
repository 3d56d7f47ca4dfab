import {
  errorCodes,
  isErrorWithCode,
  pick,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import type {PickedFile} from '../files';

/** iOS keeps a picked file readable until its access is released, which the next pick does. */
let accessedUris: string[] = [];

/** `fetch` reads content: and file: URIs and, unlike react-native-fs, decodes in native code. */
async function readUtf8Text(uri: string): Promise<string> {
  const response = await fetch(uri);
  const text: unknown = await response.text();
  // iOS resolves with no value for invalid UTF-8.
  if (typeof text !== 'string') {
    throw new Error('The picked file is not valid UTF-8');
  }
  return text;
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
      readText: () => readUtf8Text(uri),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
