// Providers and navigation. The entry point hands in every device and network adapter.
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from '@/context/AdaptersContext';
import { ClockProvider } from '@/context/ClockContext';
import { QueryProvider } from '@/context/QueryContext';
import { ScheduleProvider } from '@/context/ScheduleContext';
import { SessionProvider } from '@/context/SessionContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorBoundary } from '@/screens/account/ErrorBoundary';
import { FONT_SOURCES } from '@/theme/fontSources';

export function App({ adapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          <QueryProvider>
            <ThemeProvider>
              <ClockProvider>
                <ScheduleProvider>
                  <SessionProvider>
                    <ErrorBoundary>
                      {(initialState) =>
                        (areFontsLoaded || fontError) && (
                          <RootNavigator initialState={initialState} />
                        )
                      }
                    </ErrorBoundary>
                  </SessionProvider>
                </ScheduleProvider>
              </ClockProvider>
            </ThemeProvider>
          </QueryProvider>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
