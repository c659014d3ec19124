import Ionicons from '@expo/vector-icons/Ionicons';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { Database } from '@salname/dataset/sqlite/database';
import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';

import { ErrorState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { openDataset } from '@/database/openDataset';
import { DatabaseContext } from '@/database/useDatasetQuery';
import type { DatabaseStorage } from '@/services/databaseStorage';
import { useServices } from '@/services/services';
import { useFavourites } from '@/state/favourites';
import { useSettings } from '@/state/settings';

void preventAutoHideAsync();

async function startApp(databaseStorage: DatabaseStorage): Promise<Database> {
  const [database] = await Promise.all([
    openDataset(databaseStorage),
    loadAsync({
      PlusJakartaSans_500Medium,
      PlusJakartaSans_600SemiBold,
      PlusJakartaSans_700Bold,
      PlusJakartaSans_800ExtraBold,
      ...Ionicons.font,
    }),
    useSettings.persist.rehydrate(),
    useFavourites.persist.rehydrate(),
  ]);
  return database;
}

/** Keeps the splash screen up until the database, fonts and stored settings are ready. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { databaseStorage } = useServices();
  const startup = useQuery({ queryKey: ['startup'], queryFn: () => startApp(databaseStorage) });

  useEffect(() => {
    if (!startup.isPending) void hideAsync();
  }, [startup.isPending]);

  if (startup.isPending) return null;
  if (startup.isError) {
    return (
      <Screen>
        <ErrorState error={startup.error} onRetry={() => void startup.refetch()} />
      </Screen>
    );
  }
  return <DatabaseContext value={startup.data}>{children}</DatabaseContext>;
}
