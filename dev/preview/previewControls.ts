import type {FakeCamera} from '../fakes/fakeCamera';
import type {FakeSharedFile} from '../fakes/fakeFiles';
import type {FakePrinter} from '../fakes/fakePrinter';
import type {FaultySqliteDriver} from '../fakes/faultySqliteDriver';

/** The stand-ins of the app's frame, for the control panel and for browser tests. */
export interface PreviewControls {
  setConnected(isConnected: boolean): void;
  sqlite: FaultySqliteDriver;
  camera: FakeCamera;
  printer: FakePrinter;
  sharedFiles: FakeSharedFile[];
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
