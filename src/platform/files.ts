export type FileEncoding = 'utf8' | 'base64';

/** Unencrypted files in the cache directory, which exist only to be shared. */
export interface TemporaryFiles {
  /** Creates an empty directory and returns its absolute path. */
  createDirectory(): Promise<string>;
  /** Creates the file and its parent directories if they are missing. */
  appendFile(filePath: string, content: string, encoding: FileEncoding): Promise<void>;
  deleteDirectory(directoryPath: string): Promise<void>;
  /** Deletes every temporary directory, those of earlier launches included. */
  deleteAllDirectories(): Promise<void>;
}

export interface PdfRequest {
  /** A complete document that loads no external resource. */
  html: string;
  /** A path inside a temporary directory. */
  outputPath: string;
  pageWidthPoints: number;
  pageHeightPoints: number;
  /** Applies to all four sides. `html` sets no `@page` rule. */
  marginPoints: number;
}

export interface SharedFile {
  /** A path inside a temporary directory. */
  filePath: string;
  mimeType: string;
}

export interface PickedFile {
  fileName: string;
  mimeType: string | null;
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}
