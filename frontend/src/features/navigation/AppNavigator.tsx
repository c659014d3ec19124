import { Stack, usePathname } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAlerts } from '@/features/alerts/useAlerts';
import { useInitialSnapshots } from '@/features/favourites/useUnitSnapshots';
import { useCoreTextDownload } from '@/features/legislation/useCoreTextDownload';
import { useAutomaticSync } from '@/features/sync/useAutomaticSync';
import { ListPaneContext, useIsWide } from '@/hooks/useLayout';
import { createThemedStyles } from '@/lib/theme';

import { LIST_SCREENS } from './listScreens';
import { getNextPaneLayout, INITIAL_PANE_LAYOUT } from './paneLayout';
import { SideRail } from './SideRail';
import { ToastHost } from './ToastHost';

/** A component of its own, so that the state behind these effects does not re-render the navigator. */
function BackgroundEffects(): null {
  useAutomaticSync();
  useCoreTextDownload();
  useAlerts();
  useInitialSnapshots();
  return null;
}

/**
 * One stack holds every route. A wide window adds the rail and the list pane beside it, so
 * resizing never changes the navigation state.
 */
export function AppNavigator(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const pathname = usePathname();
  const [layout, setLayout] = useState(() => getNextPaneLayout(INITIAL_PANE_LAYOUT, pathname));
  if (layout.pathname !== pathname) setLayout(getNextPaneLayout(layout, pathname));

  const { list, tab, detailPath } = layout;
  const listPaneState = useMemo(() => ({ detailPath }), [detailPath]);
  const ListScreen = list && LIST_SCREENS[list];
  const hasAnimation = !useReducedMotion() && !isWide;

  return (
    <View style={styles.window}>
      {isWide && <SideRail activeTab={tab} />}
      {isWide && ListScreen && (
        <View style={styles.listPane}>
          <ListPaneContext value={listPaneState}>
            <ListScreen />
          </ListPaneContext>
        </View>
      )}
      <View style={styles.stack}>
        {/* A full-screen back gesture would take over dragging on a chart or a PDF. */}
        <Stack
          screenOptions={{
            headerShown: false,
            fullScreenGestureEnabled: false,
            animation: hasAnimation ? 'default' : 'none',
          }}
        />
      </View>
      <ToastHost />
      <BackgroundEffects />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: '33%', minWidth: 310, maxWidth: 400, borderRightWidth: 1, borderColor: colors.border },
  stack: { flex: 1 },
}));
