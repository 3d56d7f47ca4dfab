import {Mutex} from 'async-mutex';
import {z} from 'zod';
import type {Platform} from '../platform';

const STORAGE_KEY = 'printerSettings';

export const PAPER_WIDTHS = ['58mm', '80mm'] as const;
export type PaperWidth = (typeof PAPER_WIDTHS)[number];

const printerSettingsSchema = z.object({
  printer: z.object({address: z.string(), name: z.string()}).nullable().catch(null),
  paperWidth: z.enum(PAPER_WIDTHS).catch('58mm'),
  /** Has no effect until `printer` is set. */
  isAutoPrintEnabled: z.boolean().catch(true),
  isSlowModeEnabled: z.boolean().catch(false),
});

export type PrinterSettings = z.output<typeof printerSettingsSchema>;

export const DEFAULT_PRINTER_SETTINGS: PrinterSettings = printerSettingsSchema.parse({});

export async function loadPrinterSettings({
  preferences,
}: Pick<Platform, 'preferences'>): Promise<PrinterSettings> {
  return printerSettingsSchema.parse(JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? '{}'));
}

/** Keeps two quick changes from overwriting each other. */
const updateMutex = new Mutex();

export function updatePrinterSettings(
  platform: Pick<Platform, 'preferences'>,
  changes: Partial<PrinterSettings>,
): Promise<void> {
  return updateMutex.runExclusive(async () => {
    const settings = {...(await loadPrinterSettings(platform)), ...changes};
    await platform.preferences.setItem(STORAGE_KEY, JSON.stringify(settings));
  });
}
