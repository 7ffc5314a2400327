// Applies a theme and a language preference: colours, translations and regional formats.
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import useAppStateListener from '../../hooks/useAppStateListener';
import useServices from '../../hooks/useServices';
import { createI18n } from '../../i18n/createI18n';
import { FormattersContext } from '../../i18n/FormattersContext';
import { getLanguageDirection, needsSystemFont, resolveLanguage } from '../../i18n/languages';
import { createFormatters, getRegionTag } from '../../lib/formatters';
import { ThemeProvider } from '../../theme';
import useLayoutDirection from './useLayoutDirection';

const STATUS_BAR_STYLES = { system: 'auto', light: 'dark', dark: 'light' };

export default function PreferencesProvider({ preferences, children }) {
  const { system } = useServices();
  // Android changes its locale without restarting the app.
  const [deviceLocales, setDeviceLocales] = useState(system.getLocales);
  useAppStateListener('active', () => setDeviceLocales(system.getLocales()));

  const language = resolveLanguage(preferences.language, deviceLocales);
  const regionTag = getRegionTag(deviceLocales[0]);
  const formatters = useMemo(() => createFormatters(regionTag), [regionTag]);
  const i18n = useMemo(() => createI18n(language, formatters.formatNumber), [language, formatters]);

  useLayoutDirection(getLanguageDirection(language), {
    followsSystem: preferences.language === 'system',
  });

  useEffect(() => {
    system.setColorScheme(preferences.theme);
  }, [preferences.theme, system]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeProvider
          preference={preferences.theme}
          direction={system.getLayoutDirection()}
          usesSystemFont={needsSystemFont(language)}
        >
          <StatusBar style={STATUS_BAR_STYLES[preferences.theme]} />
          {children}
        </ThemeProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}
