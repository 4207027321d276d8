import { useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { SheetProvider, ToastProvider } from './components';
import { createI18n, resolveLanguage } from './i18n';
import { ServicesContext } from './services/ServicesContext';
import { MotionProvider, ThemeProvider } from './theme';

/** The contexts that every screen needs, following the settings in the store above. */
export function AppProviders({ services, children }) {
  const appearance = useSelector((state) => state.settings.appearance);
  const interfaceLanguage = useSelector((state) => state.settings.interfaceLanguage);
  const deviceColorScheme = useColorScheme();
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);

  const isDark = (appearance === 'system' ? deviceColorScheme : appearance) === 'dark';
  const language = resolveLanguage(interfaceLanguage, deviceLanguageCodes);
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider isDark={isDark}>
          <MotionProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <SheetProvider>
                  <ToastProvider>{children}</ToastProvider>
                </SheetProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </MotionProvider>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
