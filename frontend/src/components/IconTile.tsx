import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, onDarkColors, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  accent: AccentName;
  icon?: IconName;
  size?: number;
  isSolid?: boolean;
  children?: ReactNode;
}

/** A rounded square in a module's colour, holding an icon or `children`. */
export function IconTile({ accent, icon, size = 42, isSolid = false, children }: IconTileProps): ReactNode {
  const { color, tint, solid } = useTheme().accents[accent];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: isSolid ? solid : tint },
        isSolid && { boxShadow: `0 4px 10px ${solid}55` },
      ]}
    >
      {icon && <Icon name={icon} size={size * 0.48} color={isSolid ? onDarkColors.text : color} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
