import type {Skia} from '@shopify/react-native-skia';
import type {BackgroundTask} from './backgroundTask';
import type {FontName} from '../assets/fontFamilies';
import type {Camera} from './camera';
import type {DeviceClock} from './clock';
import type {PdfRequest, PickedFile, SharedFile, TemporaryFiles} from './files';
import type {PrinterTransport} from './printer';
import type {KeyValueStorage, SqliteDriver} from './storage';

export type SkiaApi = typeof Skia;
export type Unsubscribe = () => void;

export interface HttpRequestInit {
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  /** The platform enforces it, because a JavaScript timer can be paused in the background. */
  timeoutMs: number;
}

/** Everything that the app needs from a device. The entry point passes it to `App`. */
export interface Platform {
  /** The API's origin and optional base path, without a trailing slash. */
  apiBaseUrl: string;
  sendHttpRequest(url: string, init: HttpRequestInit): Promise<Response>;
  clock: DeviceClock;
  /** Returns cryptographically secure bytes. */
  getRandomBytes(byteCount: number): Uint8Array;

  sqlite: SqliteDriver;
  /** The Keychain or Keystore. */
  secureStorage: KeyValueStorage;
  /** Unencrypted; for device preferences only. */
  preferences: KeyValueStorage;

  /** Calls `listener` with the current state and then on each change. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  backgroundTask: BackgroundTask;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Opens the dialler with `phone`. Resolves to false if the device has none. */
  dialPhone(phone: string): Promise<boolean>;
  /** Opens the SMS app with a draft, which the user sends. Resolves to false if the device has none. */
  composeSms(phone: string, text: string): Promise<boolean>;

  camera: Camera;
  printer: PrinterTransport;
  loadSkia(): Promise<SkiaApi>;
  /** Returns a file of `src/assets/fonts`. */
  readFontBase64(fontName: FontName): Promise<string>;

  temporaryFiles: TemporaryFiles;
  /** Concurrent calls run one after another. */
  renderPdf(request: PdfRequest): Promise<void>;
  zipDirectory(sourceDirectory: string, outputPath: string): Promise<void>;
  /**
   * Resolves to false if the user is known to have dismissed the sheet, which only iOS reports.
   * The receiving app may read the files later.
   */
  shareFiles(files: SharedFile[]): Promise<boolean>;
  /** Returns null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
