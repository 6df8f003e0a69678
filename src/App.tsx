import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ToastHost } from './components/ToastHost';
import { resolveInterfaceLanguage } from './domain/language';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './localization/i18n';
import { RecoveryRoute } from './navigation/RecoveryRoute';
import { RootNavigator } from './navigation/RootNavigator';
import { createServices, type PlatformServices } from './services/services';
import { createAppStore } from './store/store';

interface AppProps {
  platformServices: PlatformServices;
}

function createDependencies(platformServices: PlatformServices) {
  const services = createServices(platformServices);
  const store = createAppStore(services);
  const language = resolveInterfaceLanguage(
    store.getState().settings.language,
    services.system.getLanguageTags(),
  );
  return { services, store, i18n: createI18n(language) };
}

export function App({ platformServices }: AppProps) {
  const [{ services, store, i18n }] = useState(() =>
    createDependencies(platformServices),
  );
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider preload={false}>
                <ErrorBoundary FallbackComponent={RecoveryRoute}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
