import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppearanceProvider } from './AppearanceProvider';
import { AppNavigator } from './AppNavigator';
import { StartupGate } from './StartupGate';

function createQueryClient(): QueryClient {
  // Queries read local storage: they run offline and stay fresh until invalidated.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, structuralSharing: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function RootLayout(): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AppearanceProvider>
          <StartupGate>
            <AppNavigator />
          </StartupGate>
        </AppearanceProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
