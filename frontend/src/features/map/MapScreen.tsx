import type { ReactNode } from 'react';

import { ErrorState } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

import { AtlasView } from './AtlasView';
import { MapSkeleton } from './MapSkeleton';
import { useAtlas } from './queries';
import { useMapState } from './useMapState';

export function MapScreen(): ReactNode {
  const atlas = useAtlas();
  const controller = useMapState();
  if (atlas.isPending) return <MapSkeleton />;
  if (atlas.isError) {
    return (
      <Screen>
        <ErrorState error={atlas.error} onRetry={() => void atlas.refetch()} />
      </Screen>
    );
  }
  return <AtlasView atlas={atlas.data} controller={controller} />;
}
