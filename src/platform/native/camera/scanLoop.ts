import type {RgbaImage} from './scanDecoder';

interface ScanLoopOptions {
  captureRegion(): Promise<RgbaImage>;
  decodeRegion(image: RgbaImage): string | null;
  onCodeRead(code: string): void;
  onError(error: Error): void;
}

const MIN_SCAN_DELAY_MS = 100;

/** A snapshot fails intermittently while the preview starts or stops. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 20;

/** Keeps decoding within a third of the JavaScript thread's time, however slow the phone is. */
export function calculateScanDelayMs(decodeDurationMs: number): number {
  return Math.max(MIN_SCAN_DELAY_MS, 2 * decodeDurationMs);
}

/** Scans until the returned function is called or `onError` reports a lasting failure. */
export function startScanLoop({
  captureRegion,
  decodeRegion,
  onCodeRead,
  onError,
}: ScanLoopOptions): () => void {
  let isStopped = false;
  let failureCount = 0;
  let timer = setTimeout(scanRegion, 0);

  function scanRegion(): void {
    captureRegion().then(handleImage, handleCaptureFailure);
  }

  function handleImage(image: RgbaImage): void {
    if (isStopped) {
      return;
    }
    failureCount = 0;
    const startTimeMs = Date.now();
    const code = decodeRegion(image);
    timer = setTimeout(scanRegion, calculateScanDelayMs(Date.now() - startTimeMs));
    if (code !== null) {
      onCodeRead(code);
    }
  }

  function handleCaptureFailure(error: Error): void {
    if (isStopped) {
      return;
    }
    failureCount += 1;
    if (failureCount < MAX_CONSECUTIVE_FAILURE_COUNT) {
      timer = setTimeout(scanRegion, MIN_SCAN_DELAY_MS);
    } else {
      onError(error);
    }
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
