import {LANGUAGES} from '@torit/domain';
import {z} from 'zod';
import type {Platform} from '../platform';

const STORAGE_KEY = 'displayPreferences';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

const displayPreferencesSchema = z.object({
  language: z.enum(LANGUAGES).catch('bn'),
  themeMode: z.enum(THEME_MODES).catch('system'),
});

export type DisplayPreferences = z.output<typeof displayPreferencesSchema>;

export const DEFAULT_DISPLAY_PREFERENCES: DisplayPreferences = displayPreferencesSchema.parse({});

export async function loadDisplayPreferences({
  preferences,
}: Pick<Platform, 'preferences'>): Promise<DisplayPreferences> {
  return displayPreferencesSchema.parse(
    JSON.parse((await preferences.getItem(STORAGE_KEY)) ?? '{}'),
  );
}

export function saveDisplayPreferences(
  {preferences}: Pick<Platform, 'preferences'>,
  displayPreferences: DisplayPreferences,
): Promise<void> {
  return preferences.setItem(STORAGE_KEY, JSON.stringify(displayPreferences));
}
