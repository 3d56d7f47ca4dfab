import type {PrinterTransport} from '../../src/platform/printer';

export interface FakePrinter extends PrinterTransport {
  writes: Uint8Array[];
}

export function createFakePrinter(): FakePrinter {
  const writes: Uint8Array[] = [];
  return {
    writes,
    supportsGenericPrinters: true,
    listPairedPrinters: async () => [{address: '00:11:22:33:44:55', name: 'RPP02N'}],
    connectPrinter: async () => ({
      async writeBytes(bytes) {
        writes.push(bytes);
      },
      closeConnection: async () => undefined,
    }),
  };
}
