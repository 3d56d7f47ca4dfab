import type {FakeCamera} from '../fakes/fakeCamera';
import type {FakeSharedFile} from '../fakes/fakeFiles';
import type {FakePrinter} from '../fakes/fakePrinter';

/** The stand-ins of the app's frame, for the control panel and for browser tests. */
export interface PreviewControls {
  setConnected(isConnected: boolean): void;
  camera: FakeCamera;
  printer: FakePrinter;
  sharedFiles: FakeSharedFile[];
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}
