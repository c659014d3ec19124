import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/lib/theme';

import type { TabName } from './paneLayout';
import { type Tab, TabButton, TABS } from './TabButton';

const RAIL_WIDTH = 88;

export function SideRail({ activeTab }: { activeTab: TabName }): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  const { top, left } = useSafeAreaInsets();

  function selectTab({ path }: Tab): void {
    if (router.canDismiss()) router.dismissTo(path);
    else router.navigate(path);
  }

  return (
    <View
      role="tablist"
      style={[styles.rail, { width: RAIL_WIDTH + left, paddingLeft: left, paddingTop: top + spacing.xl }]}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isActive={tab.name === activeTab}
          hasIndicator
          onPress={() => selectTab(tab)}
          style={styles.tab}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { backgroundColor: colors.navigation },
  tab: { paddingVertical: 10 },
}));
