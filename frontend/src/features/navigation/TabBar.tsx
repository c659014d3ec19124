import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, onDarkColors, radii, spacing } from '@/lib/theme';

import { TAB_INDICATOR_SIZE, TabButton, TABS } from './TabButton';

const BAR_HEIGHT = 68;
const BAR_PADDING = 9;
const SPRING = { damping: 20, stiffness: 240, mass: 0.7 };

function useBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

export function useTabBarInset(): number {
  return useBarOffset() + BAR_HEIGHT;
}

function TabIndicator({ index, tabWidth }: { index: number; tabWidth: number }): ReactNode {
  const offsetX = tabWidth * (index + 0.5) - TAB_INDICATOR_SIZE / 2;
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offsetX, SPRING) }] }));
  return <Animated.View style={[useStyles().indicator, { backgroundColor: TABS[index]?.color }, slideStyle]} />;
}

export function TabBar({ state, emitter, navigateToTab }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const activeIndex = TABS.findIndex(({ routeName }) => routeName === state.routes[state.index]?.name);

  function selectTab(routeName: string): void {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return;
    emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigateToTab(route.key);
  }

  return (
    <View style={[styles.bar, { bottom: useBarOffset() }]}>
      <View role="tablist" style={styles.tabs} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && <TabIndicator index={activeIndex} tabWidth={width / TABS.length} />}
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={index === activeIndex}
            onPress={() => selectTab(tab.routeName)}
            style={styles.tab}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: BAR_HEIGHT,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: onDarkColors.surface,
    backgroundColor: colors.navigation,
    boxShadow: '0 8px 24px rgba(15,23,42,0.3)',
  },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, paddingTop: BAR_PADDING },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    width: TAB_INDICATOR_SIZE,
    height: TAB_INDICATOR_SIZE,
    borderRadius: radii.pill,
  },
}));
