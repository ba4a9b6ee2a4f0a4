import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from './src/components/common/Button';
import { ErrorScreen } from './src/components/common/ErrorScreen';
import { QuestionHost } from './src/components/common/Sheet';
import { Refusal } from './src/domain/refusal.js';
import { LayoutProvider } from './src/hooks/useLayout';
import { Navigation } from './src/navigation/Navigation';
import { startClockWatch } from './src/store/clockWatch';
import { startLive } from './src/store/live/start';
import { startPlus } from './src/store/plus/start';
import { carryOnUnsaved, retryStart, start, useStartup } from './src/store/startup';
import { startUpkeep } from './src/store/upkeep';
import { FONT_FILES, ThemeContext, useChosenTheme } from './src/theme';

SplashScreen.preventAutoHideAsync();

const Crashed = ({ resetErrorBoundary }) => (
  <ErrorScreen
    title="Something went wrong"
    text="Your saved events and scores are safe on this device."
  >
    <Button label="Try again" onPress={resetErrorBoundary} />
  </ErrorScreen>
);

const Unreadable = ({ error }) => (
  <ErrorScreen
    title="Your events couldn’t be read"
    text={
      error instanceof Refusal
        ? error.message
        : 'Nothing on this device has been changed or removed.'
    }
  >
    <Button label="Try again" onPress={retryStart} />
    <Button variant="outline" label="Carry on without saving" onPress={carryOnUnsaved} />
  </ErrorScreen>
);

/** `services` is `{ billing, firebase }`, handed in by the entry point. */
export default function App({ services }) {
  const theme = useChosenTheme();
  const { ready, error } = useStartup();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const shown = ready && Boolean(fontsLoaded || fontError);

  useEffect(() => {
    start(services, [startClockWatch, startUpkeep, startPlus, startLive]);
  }, [services]);

  useEffect(() => {
    if (!shown) return;
    setBackgroundColorAsync(theme.ground);
    SplashScreen.hide();
  }, [shown, theme]);

  if (!shown) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <LayoutProvider>
            <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
            <ErrorBoundary FallbackComponent={Crashed}>
              {error ? <Unreadable error={error} /> : <Navigation />}
              <QuestionHost />
            </ErrorBoundary>
          </LayoutProvider>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
