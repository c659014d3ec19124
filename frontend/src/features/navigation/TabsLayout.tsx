import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBarInsetContext, useIsWide } from '@/hooks/useLayout';

import { TabBar, useTabBarInset } from './TabBar';
import { TABS } from './TabButton';

export function TabsLayout(): ReactNode {
  const isWide = useIsWide();
  const tabBarInset = useTabBarInset();
  return (
    <TabBarInsetContext value={isWide ? 0 : tabBarInset}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => !isWide && <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarInsetContext>
  );
}
