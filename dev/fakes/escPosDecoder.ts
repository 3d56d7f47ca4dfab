import type {Raster} from '../../src/printing/slip/slipRaster';

interface DecoderListeners {
  /** Called when the paper is fed, with the bands printed since the last initialization. */
  onSlip(slip: Raster): void;
  /** Called with the size of each `GS v 0` command, header included. */
  onBand?(byteCount: number): void;
  /** Called for `GS r`. */
  onCompletionRequest?(): void;
  /** Called for a byte outside every known command, which a real printer prints as a character. */
  onUnrecognizedByte(byte: number): void;
}

const PREFIX_NAMES: Partial<Record<number, string>> = {0x10: 'DLE', 0x1b: 'ESC', 0x1d: 'GS'};
const EOT = '\u0004';

type ByteParser<Result> = Generator<void, Result, number>;

function* readUint16(): ByteParser<number> {
  const lowByte = yield;
  return lowByte + 256 * (yield);
}

function* parseCommands({
  onSlip,
  onBand,
  onCompletionRequest,
  onUnrecognizedByte,
}: DecoderListeners): ByteParser<never> {
  let rasterBytes: number[] = [];
  let bytesPerRow = 0;
  for (;;) {
    const prefixByte = yield;
    const prefixName = PREFIX_NAMES[prefixByte];
    if (!prefixName) {
      if (prefixByte !== 0) {
        onUnrecognizedByte(prefixByte);
      }
      continue;
    }
    const commandByte = yield;
    switch (`${prefixName} ${String.fromCharCode(commandByte)}`) {
      case 'ESC @':
        rasterBytes = [];
        break;
      case 'GS v': {
        // The character 0 and the scale.
        yield* readUint16();
        bytesPerRow = yield* readUint16();
        const byteCount = bytesPerRow * (yield* readUint16());
        onBand?.(8 + byteCount);
        for (let index = 0; index < byteCount; index += 1) {
          rasterBytes.push(yield);
        }
        break;
      }
      case 'ESC d':
        // The line count.
        yield;
        onSlip({
          widthDots: 8 * bytesPerRow,
          heightDots: rasterBytes.length / bytesPerRow,
          bytes: Uint8Array.from(rasterBytes),
        });
        break;
      case 'GS r':
        // The status type.
        yield;
        onCompletionRequest?.();
        break;
      case 'GS V':
      case `DLE ${EOT}`:
        // The cut mode, or the type of a status that was already answered on arrival.
        yield;
        break;
      default:
      // A printer discards an undefined command together with its prefix.
    }
  }
}

/** Returns a function that consumes bytes. As in a printer, an unfinished command stays pending. */
export function createEscPosDecoder(listeners: DecoderListeners): (bytes: Uint8Array) => void {
  const parser = parseCommands(listeners);
  parser.next();
  return bytes => bytes.forEach(byte => parser.next(byte));
}
