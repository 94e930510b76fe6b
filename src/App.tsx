import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { usePersistedPreferences } from './hooks/usePersistedPreferences';
import { TodayProvider } from './hooks/useToday';
import { NavigationRoot } from './navigation/NavigationRoot';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { SessionProvider } from './sync/SessionProvider';
import { ThemeProvider } from './theme';

/** Calls fail at once instead of pausing offline or retrying, so that screens can offer a retry. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function App({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <TodayProvider>
              <SessionProvider>
                <AppContent />
              </SessionProvider>
            </TodayProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext.Provider>
  );
}

function AppContent() {
  const arePreferencesLoaded = usePersistedPreferences();
  return (
    <ThemeProvider>
      <CrashBoundary>{arePreferencesLoaded && <NavigationRoot />}</CrashBoundary>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
