import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useColorScheme} from 'react-native';
import {i18n} from '../i18n';
import {
  DEFAULT_DISPLAY_PREFERENCES,
  loadDisplayPreferences,
  saveDisplayPreferences,
  type DisplayPreferences,
} from '../services/preferences.service';
import {usePlatform} from './PlatformContext';
import {useRequiredContext} from './useRequiredContext';

interface PreferencesContextValue extends DisplayPreferences {
  /** Follows the system while `themeMode` is `system`. */
  isDark: boolean;
  updatePreferences(changes: Partial<DisplayPreferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

/** Renders `children` once the stored language and theme are known, so that neither flickers. */
export function PreferencesProvider({children}: PropsWithChildren): ReactNode {
  const platform = usePlatform();
  const [preferences, setPreferences] = useState<DisplayPreferences | null>(null);
  const systemScheme = useColorScheme();
  const scheme = preferences?.themeMode === 'system' ? systemScheme : preferences?.themeMode;

  useEffect(() => {
    async function restorePreferences(): Promise<void> {
      // Unreadable preferences must not keep the app from starting.
      const storedPreferences = await loadDisplayPreferences(platform).catch(
        () => DEFAULT_DISPLAY_PREFERENCES,
      );
      await i18n.changeLanguage(storedPreferences.language);
      setPreferences(storedPreferences);
    }
    void restorePreferences();
  }, [platform]);

  const contextValue = useMemo<PreferencesContextValue | null>(
    () =>
      preferences && {
        ...preferences,
        isDark: scheme === 'dark',
        async updatePreferences(changes) {
          const nextPreferences = {...preferences, ...changes};
          setPreferences(nextPreferences);
          await i18n.changeLanguage(nextPreferences.language);
          await saveDisplayPreferences(platform, nextPreferences);
        },
      },
    [platform, preferences, scheme],
  );

  return contextValue && <PreferencesContext value={contextValue}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
