import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { playSelectionHaptic } from '@/lib/haptics';
import { fonts, lightTheme, onDarkColors, radii } from '@/lib/theme';

import type { TabName } from './paneLayout';

export const TAB_INDICATOR_SIZE = 34;

export interface Tab {
  name: TabName;
  /** The file name under `app/(tabs)`. */
  routeName: string;
  path: '/' | '/explore' | '/search' | '/favourites' | '/settings';
  icon: IconName;
  color: string;
}

const { accents } = lightTheme;

export const TABS: Tab[] = [
  { name: 'map', routeName: 'index', path: '/', icon: 'map', color: accents.primary.color },
  { name: 'explore', routeName: 'explore', path: '/explore', icon: 'grid', color: accents.districts.color },
  { name: 'search', routeName: 'search', path: '/search', icon: 'search', color: accents.legislation.color },
  { name: 'favourites', routeName: 'favourites', path: '/favourites', icon: 'star', color: accents.favourites.color },
  { name: 'settings', routeName: 'settings', path: '/settings', icon: 'settings', color: accents.people.color },
];

interface TabButtonProps {
  tab: Tab;
  isActive: boolean;
  /** Draws the active circle; the tab bar draws a moving one instead. */
  hasIndicator?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function TabButton({ tab, isActive, hasIndicator = false, onPress, style }: TabButtonProps): ReactNode {
  const label = useTranslation().t(`tabs.${tab.name}`);
  const color = isActive ? onDarkColors.text : onDarkColors.inactive;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      style={[styles.button, style]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.icon, hasIndicator && isActive && { backgroundColor: tab.color }]}>
        <Icon name={isActive ? tab.icon : (`${tab.icon}-outline` as IconName)} size={19} color={color} />
      </View>
      <Text color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 1 },
  icon: {
    width: TAB_INDICATOR_SIZE,
    height: TAB_INDICATOR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15, letterSpacing: -0.2 },
});
