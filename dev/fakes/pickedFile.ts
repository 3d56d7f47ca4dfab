import type {PickedFile} from '../../src/platform/files';

export function createPickedFile(fileName: string, content: Blob): PickedFile {
  return {
    fileName,
    mimeType: content.type || null,
    sizeBytes: content.size,
    readBytes: async () => new Uint8Array(await content.arrayBuffer()),
  };
}
