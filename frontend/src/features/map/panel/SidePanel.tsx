import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/lib/theme';

import { PanelCard } from './PanelCard';
import type { PanelProps } from './panelProps';
import { SearchLink } from './SearchLink';
import { UnitList } from './UnitList';

export function SidePanel(props: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View testID="map-side-panel" style={[styles.panel, { paddingTop: useSafeAreaInsets().top + spacing.md }]}>
      <SearchLink />
      <UnitList {...props} header={<PanelCard {...props} />} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    width: '36%',
    minWidth: 320,
    maxWidth: 400,
    gap: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
