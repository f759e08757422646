import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary.jsx';
import ToastHost from './components/ToastHost.jsx';
import { DeviceStateProvider } from './contexts/DeviceStateContext.jsx';
import { LocaleProvider } from './contexts/LocaleContext.jsx';
import { PremiumProvider } from './contexts/PremiumContext.jsx';
import { ServicesProvider } from './contexts/ServicesContext.jsx';
import { SyncProvider } from './contexts/SyncContext.jsx';
import { ThemeProvider } from './contexts/ThemeContext.jsx';
import RootNavigator from './navigation/RootNavigator.jsx';
import { fontAssets } from './styles/fontAssets.js';

SplashScreen.preventAutoHideAsync();

/** `services` holds every device and network adapter; the entry point builds them. */
export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  function handleRenderError(error) {
    services.crashReporter.captureError(error);
    SplashScreen.hide();
  }

  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ErrorBoundary onError={handleRenderError}>
              <DeviceStateProvider>
                <SyncProvider>
                  <ThemeProvider>
                    <LocaleProvider>
                      <PremiumProvider>
                        <StatusBar style="light" />
                        {(areFontsLoaded || fontError) && (
                          <RootNavigator onReady={SplashScreen.hide} />
                        )}
                        <ToastHost />
                      </PremiumProvider>
                    </LocaleProvider>
                  </ThemeProvider>
                </SyncProvider>
              </DeviceStateProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
