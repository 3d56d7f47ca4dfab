import type {Platform} from '../../src/platform';
import {systemClock} from '../../src/platform/clock';
import type {PickedFile} from '../../src/platform/files';
import type {KeyValueStorage} from '../../src/platform/storage';
import {createFakeBackgroundTask} from '../fakes/fakeBackgroundTask';
import {createFakeCamera} from '../fakes/fakeCamera';
import {createFakeFiles} from '../fakes/fakeFiles';
import {createFakeNetwork} from '../fakes/fakeNetwork';
import {createFakePrinter} from '../fakes/fakePrinter';
import {createFaultySqliteDriver} from '../fakes/faultySqliteDriver';
import {createPickedFile} from '../fakes/pickedFile';
import {drawSampleJpegBase64, loadSkia, readFontBase64} from './browserGraphics';
import {browserSqliteDriver} from './browserSqliteDriver';
import type {PreviewControls} from './previewControls';
import {showPrintedSlip, showSharedFile} from './previewOutput';

function createLocalStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createPickedFile(file.name, file) : null);
    });
    input.click();
  });
}

export function createBrowserPlatform(): {platform: Platform; controls: PreviewControls} {
  const {setConnected, ...network} = createFakeNetwork((url, init) => fetch(url, init));
  const sqlite = createFaultySqliteDriver(browserSqliteDriver);
  const camera = createFakeCamera(drawSampleJpegBase64);
  const printer = createFakePrinter(showPrintedSlip);
  const files = createFakeFiles(showSharedFile);

  const platform: Platform = {
    ...network,
    ...files.capabilities,
    apiBaseUrl: `${window.location.origin}/api`,
    clock: systemClock,
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    sqlite,
    secureStorage: createLocalStorage('secure.'),
    preferences: createLocalStorage('preference.'),
    subscribeToForeground(listener) {
      const handleChange = (): void => listener(!document.hidden);
      document.addEventListener('visibilitychange', handleChange);
      return () => document.removeEventListener('visibilitychange', handleChange);
    },
    backgroundTask: createFakeBackgroundTask(),
    openAppSettings: async () => undefined,
    dialPhone: async () => false,
    composeSms: async () => false,
    camera,
    printer,
    loadSkia,
    readFontBase64,
    pickFile,
  };
  return {
    platform,
    controls: {setConnected, sqlite, camera, printer, sharedFiles: files.sharedFiles},
  };
}
