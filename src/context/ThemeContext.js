// Display settings (theme, language, text size) and the theme that follows from them.
import { LANGUAGES } from '@showcart/domain';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useLayoutEffect, useMemo } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';
import { useStoredValue } from '@/hooks/useStoredValue';
import { i18n } from '@/locales';
import { darkColors, lightColors, MAX_TEXT_SCALE, TEXT_SCALES } from '@/theme';

const DEFAULT_SETTINGS = { themeMode: 'system', language: 'system', textSize: 'normal' };

const ThemeContext = createContext(null);

function findDeviceLanguage(locales) {
  return (
    locales.map((locale) => locale.languageCode).find((code) => LANGUAGES.includes(code)) ?? 'en'
  );
}

export function ThemeProvider({ children }) {
  const {
    value: settings,
    setValue,
    isLoaded,
  } = useStoredValue('displaySettings', DEFAULT_SETTINGS);
  const deviceScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const deviceLanguage = findDeviceLanguage(useLocales());
  const language = settings.language === 'system' ? deviceLanguage : settings.language;
  const isDark = (settings.themeMode === 'system' ? deviceScheme : settings.themeMode) === 'dark';

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  // Keyboards and system pickers follow this. react-native-web lacks the function.
  useLayoutEffect(() => {
    Appearance.setColorScheme?.(
      settings.themeMode === 'system' ? 'unspecified' : settings.themeMode,
    );
  }, [settings.themeMode]);

  const theme = useMemo(
    () => ({
      isDark,
      colors: isDark ? darkColors : lightColors,
      // The app's setting and the device's combined.
      textScale: Math.min(TEXT_SCALES[settings.textSize] * Math.max(1, fontScale), MAX_TEXT_SCALE),
      settings,
      updateSettings: (changes) => setValue({ ...settings, ...changes }),
    }),
    [fontScale, isDark, settings, setValue],
  );

  return isLoaded ? <ThemeContext value={theme}>{children}</ThemeContext> : null;
}

export function useTheme() {
  return useContext(ThemeContext);
}
