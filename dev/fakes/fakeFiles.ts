import {fromBase64} from '@exodus/bytes/base64.js';
import {strToU8, zipSync} from 'fflate';
import type {Platform} from '../../src/platform';
import type {PdfRequest} from '../../src/platform/files';

export interface FakeSharedFile {
  fileName: string;
  mimeType: string;
  content: Blob;
  /** Set for a PDF, whose `content` is the HTML that a phone would convert. */
  pdfRequest?: PdfRequest;
}

export interface FakeFiles {
  capabilities: Pick<Platform, 'temporaryFiles' | 'renderPdf' | 'zipDirectory' | 'shareFiles'>;
  /** Everything that was passed to the share sheet, oldest first. */
  sharedFiles: FakeSharedFile[];
  listFilePaths(): string[];
  /** Makes the user dismiss each share sheet. */
  setShareDismissed(isDismissed: boolean): void;
}

/** Keeps temporary files in memory. `onShare` stands in for the share sheet. */
export function createFakeFiles(onShare?: (file: FakeSharedFile) => void): FakeFiles {
  const contentsByPath = new Map<string, Blob>();
  const pdfRequestsByPath = new Map<string, PdfRequest>();
  const sharedFiles: FakeSharedFile[] = [];
  let directoryCount = 0;
  let isShareDismissed = false;

  function listEntries(directoryPath: string): [string, Blob][] {
    return [...contentsByPath].filter(([filePath]) => filePath.startsWith(`${directoryPath}/`));
  }

  const capabilities: FakeFiles['capabilities'] = {
    temporaryFiles: {
      async createDirectory() {
        directoryCount += 1;
        return `/cache/${directoryCount}`;
      },
      async appendFile(filePath, content, encoding) {
        const bytes = encoding === 'base64' ? fromBase64(content) : strToU8(content);
        contentsByPath.set(
          filePath,
          new Blob([contentsByPath.get(filePath) ?? '', new Uint8Array(bytes)]),
        );
      },
      async deleteDirectory(directoryPath) {
        listEntries(directoryPath).forEach(([filePath]) => contentsByPath.delete(filePath));
      },
      deleteAllDirectories: async () => contentsByPath.clear(),
    },
    async renderPdf(request) {
      contentsByPath.set(request.outputPath, new Blob([request.html]));
      pdfRequestsByPath.set(request.outputPath, request);
    },
    async zipDirectory(sourceDirectory, outputPath) {
      const bytesByName: Record<string, Uint8Array> = {};
      for (const [filePath, content] of listEntries(sourceDirectory)) {
        bytesByName[filePath.slice(sourceDirectory.length + 1)] = new Uint8Array(
          await content.arrayBuffer(),
        );
      }
      contentsByPath.set(outputPath, new Blob([new Uint8Array(zipSync(bytesByName, {level: 1}))]));
    },
    async shareFiles(files) {
      for (const {filePath, mimeType} of files) {
        const content = contentsByPath.get(filePath);
        if (!content) {
          throw new Error(`filePath ${filePath} does not exist`);
        }
        const sharedFile = {
          fileName: filePath.slice(filePath.lastIndexOf('/') + 1),
          mimeType,
          content,
          pdfRequest: pdfRequestsByPath.get(filePath),
        };
        sharedFiles.push(sharedFile);
        onShare?.(sharedFile);
      }
      return !isShareDismissed;
    },
  };

  return {
    capabilities,
    sharedFiles,
    listFilePaths: () => [...contentsByPath.keys()],
    setShareDismissed(isDismissed) {
      isShareDismissed = isDismissed;
    },
  };
}
