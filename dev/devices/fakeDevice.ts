import type {Clock} from '@torit/domain';
import {randomBytes} from 'node:crypto';
import type {Platform} from '../../src/platform';
import type {PickedFile} from '../../src/platform/files';
import {createFakeBackgroundTask, type FakeBackgroundTask} from '../fakes/fakeBackgroundTask';
import {createFakeCamera, type FakeCamera} from '../fakes/fakeCamera';
import {createFakeClock, type FakeClock} from '../fakes/fakeClock';
import {createFakeFiles, type FakeFiles} from '../fakes/fakeFiles';
import {createFakeNetwork} from '../fakes/fakeNetwork';
import {createFakePrinter, type FakePrinter} from '../fakes/fakePrinter';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {createPickedFile} from '../fakes/pickedFile';
import {SAMPLE_JPEG_BASE64} from '../fixtures';
import {loadSkia, readFontBase64} from './nodeGraphics';
import {createNodeSqliteDriver, type NodeSqliteDriver} from './nodeSqliteDriver';

/** The fake server, or a real one with access to the codes that it mails. */
export interface ApiEndpoint {
  baseUrl: string;
  sendHttpRequest: Platform['sendHttpRequest'];
  getSignInCode(email: string): string | Promise<string>;
  /** Gives a new device its initial time, which is otherwise `DEFAULT_TIMESTAMP`. */
  clock?: Clock;
}

/** A phone under Node: a `Platform` with the controls of its stand-ins. */
export interface FakeDevice {
  platform: Platform;
  server: ApiEndpoint;
  clock: FakeClock;
  sqlite: NodeSqliteDriver;
  camera: FakeCamera;
  printer: FakePrinter;
  files: FakeFiles;
  backgroundTask: FakeBackgroundTask;
  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
  /** Sets the file that the picker returns. */
  setPickedFile(fileName: string, content: Blob): void;
}

/** `databaseDirectory` puts the databases on disk, for benchmarks. */
export function createFakeDevice(server: ApiEndpoint, databaseDirectory?: string): FakeDevice {
  const clock = createFakeClock(server.clock?.getCurrentTime().toISOString());
  const sqlite = createNodeSqliteDriver(databaseDirectory);
  const camera = createFakeCamera(() => SAMPLE_JPEG_BASE64);
  const printer = createFakePrinter();
  const files = createFakeFiles();
  const backgroundTask = createFakeBackgroundTask();
  const {setConnected, ...network} = createFakeNetwork((url, init) =>
    server.sendHttpRequest(url, init),
  );
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  let pickedFile: PickedFile | null = null;

  const platform: Platform = {
    ...network,
    ...files.capabilities,
    apiBaseUrl: server.baseUrl,
    clock,
    getRandomBytes: byteCount => randomBytes(byteCount),
    sqlite,
    secureStorage: createMemoryStorage(),
    preferences: createMemoryStorage(),
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    backgroundTask,
    openAppSettings: async () => undefined,
    dialPhone: async () => false,
    composeSms: async () => false,
    camera,
    printer,
    loadSkia,
    readFontBase64,
    pickFile: async () => pickedFile,
  };

  return {
    platform,
    server,
    clock,
    sqlite,
    camera,
    printer,
    files,
    backgroundTask,
    setConnected,
    setForeground: isForeground => foregroundListeners.forEach(listener => listener(isForeground)),
    setPickedFile(fileName, content) {
      pickedFile = createPickedFile(fileName, content);
    },
  };
}
