import type {Raster} from '../../src/printing/slip/slipRaster';
import {createEscPosDecoder} from './escPosDecoder';

const PAPER_STATUS_COMMAND = 0x10_04_04;
const PAPER_PRESENT_REPLY = 0x12;
const PAPER_END_REPLY = 0x72;
const COMPLETION_REPLY = 0x00;

export interface PrinterHardware {
  /** How many unprinted bytes the printer and its Bluetooth link hold together. */
  bufferByteCount: number;
  drainBytesPerMs: number;
  /** With flow control a write waits for room in the buffer. Without it the excess is lost. */
  hasFlowControl: boolean;
  /** The status requests that the printer answers. A silent printer has none. */
  answeredRequests: ('DLE EOT' | 'GS r')[];
  /** How many more bytes the printer processes before its paper runs out. */
  paperByteCount: number;
}

/** The buffer, print head and sensors of the printer stand-in. */
export interface PrinterMechanism {
  /** Buffers as many of `bytes` as fit, and returns their count. */
  receiveBytes(bytes: Uint8Array): number;
  /** Prints what the drain rate allows in `durationMs`. */
  drainBuffer(durationMs: number): void;
  takeReplyBytes(): Uint8Array;
  /** Loses the unprinted bytes and the unread replies. */
  clearBuffers(): void;
}

interface MechanismOptions {
  /** Read on each call, so that a test can change it. */
  hardware: PrinterHardware;
  isRollRemoved(): boolean;
  onSlip(slip: Raster): void;
  onUnrecognizedByte(byte: number): void;
}

export function createPrinterMechanism({
  hardware,
  isRollRemoved,
  ...listeners
}: MechanismOptions): PrinterMechanism {
  const bufferedBytes: number[] = [];
  const replyBytes: number[] = [];
  let lastThreeBytes = 0;

  const getPaperByteCount = (): number => (isRollRemoved() ? 0 : hardware.paperByteCount);

  const decodeBytes = createEscPosDecoder({
    ...listeners,
    onCompletionRequest() {
      if (hardware.answeredRequests.includes('GS r')) {
        replyBytes.push(COMPLETION_REPLY);
      }
    },
  });

  /** A real-time command is answered on arrival, ahead of the buffered bytes. */
  function receiveByte(byte: number): void {
    bufferedBytes.push(byte);
    lastThreeBytes = ((lastThreeBytes << 8) | byte) & 0xff_ff_ff;
    if (lastThreeBytes === PAPER_STATUS_COMMAND && hardware.answeredRequests.includes('DLE EOT')) {
      replyBytes.push(getPaperByteCount() > 0 ? PAPER_PRESENT_REPLY : PAPER_END_REPLY);
    }
  }

  return {
    receiveBytes(bytes) {
      const acceptedBytes = bytes.subarray(0, hardware.bufferByteCount - bufferedBytes.length);
      acceptedBytes.forEach(receiveByte);
      return acceptedBytes.length;
    },
    drainBuffer(durationMs) {
      const maxByteCount = Math.min(durationMs * hardware.drainBytesPerMs, getPaperByteCount());
      const drainedBytes = bufferedBytes.splice(0, maxByteCount);
      hardware.paperByteCount -= drainedBytes.length;
      decodeBytes(Uint8Array.from(drainedBytes));
    },
    takeReplyBytes: () => Uint8Array.from(replyBytes.splice(0)),
    clearBuffers() {
      bufferedBytes.length = 0;
      replyBytes.length = 0;
    },
  };
}
