import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { useBottomInset } from '@/hooks/useLayout';
import { spacing, useTheme } from '@/lib/theme';

import type { MapLayout } from '../useMapLayout';
import { Attribution } from './Attribution';
import { LayerChips } from './LayerChips';
import { PanelCard } from './PanelCard';
import type { PanelProps } from './panelProps';
import { SearchLink } from './SearchLink';
import { UnitList } from './UnitList';

const ZOOM_STEP = 2;
/** The card scrolls rather than cover more of the map's height than this. */
const MAX_CARD_SHARES = { normalText: 0.47, largeText: 0.6 };

interface MapOverlayProps extends PanelProps {
  layout: MapLayout;
  isSchematic: boolean;
  hasProviderLogo: boolean;
  onZoom: (scale: number) => void;
}

/** The controls that float over the map. Touches between them reach the map. */
export function MapOverlay({
  layout,
  isSchematic,
  hasProviderLogo,
  onZoom,
  ...panelProps
}: MapOverlayProps): ReactNode {
  const { t } = useTranslation('map');
  const { top, right } = useSafeAreaInsets();
  const bottomInset = Math.max(useBottomInset(), spacing.sm);
  const { background } = useTheme().colors;
  const maxCardShare = MAX_CARD_SHARES[useWindowDimensions().fontScale > 1.2 ? 'largeText' : 'normalText'];
  const [isListOpen, setIsListOpen] = useState(false);
  const { hasSidePanel, viewport } = layout;
  const { controller, layer } = panelProps;
  const isCardOpen = !hasSidePanel && (controller.selectedId !== null || controller.locationFailure !== null);
  const listButton = <IconButton icon="list" label={t('list.show')} onPress={() => setIsListOpen(true)} />;
  const resetButton = (
    <IconButton icon="scan-outline" label={t('reset')} onPress={() => controller.dispatch({ type: 'reset' })} />
  );

  return (
    <View style={[styles.overlay, { right }]}>
      <View
        onLayout={layout.measureTopControls}
        style={[styles.top, { paddingTop: top + (hasSidePanel ? 14 : spacing.sm) }]}
      >
        {/* Keeps the status bar and the chips legible over dark fills. */}
        <LinearGradient
          colors={[`${background}F2`, `${background}B3`, `${background}00`]}
          locations={[0, 0.7, 1]}
          style={styles.scrim}
        />
        {!hasSidePanel && <SearchLink />}
        <ChipRow>
          <LayerChips {...panelProps} />
        </ChipRow>
      </View>

      <View onLayout={layout.measureBottomControls} style={[styles.bottom, { paddingBottom: bottomInset }]}>
        {!isCardOpen && (
          <View style={styles.controls}>
            {hasSidePanel ? (
              <>
                <IconButton icon="add" label={t('zoomIn')} onPress={() => onZoom(ZOOM_STEP)} />
                <IconButton icon="remove" label={t('zoomOut')} onPress={() => onZoom(1 / ZOOM_STEP)} />
              </>
            ) : (
              listButton
            )}
            {controller.cameraRequest?.kind !== 'country' && resetButton}
            <Button
              icon="navigate"
              label={t('nearMe.button')}
              isBusy={controller.isLocating}
              onPress={() => void controller.locateUser()}
              style={styles.nearMe}
            />
          </View>
        )}
        {!hasSidePanel && (isCardOpen || layer !== 'boundaries') && (
          <View style={[styles.card, { maxHeight: viewport.height * maxCardShare }]}>
            <PanelCard
              {...panelProps}
              secondaryActions={
                <>
                  {listButton}
                  {resetButton}
                </>
              }
            />
          </View>
        )}
        <Attribution isSchematic={isSchematic} hasProviderLogo={hasProviderLogo} />
      </View>

      {isListOpen && (
        <Sheet isTall title={t(`layers.${layer}`)} onClose={() => setIsListOpen(false)}>
          <UnitList {...panelProps} onChoose={() => setIsListOpen(false)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: -spacing.xl, left: 0, pointerEvents: 'none' },
  top: { gap: 6, pointerEvents: 'box-none' },
  bottom: { paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
  nearMe: { marginLeft: 'auto', flexShrink: 1, boxShadow: '0 6px 16px rgba(79,70,229,0.35)' },
  card: { width: '100%', maxWidth: 480, marginTop: spacing.md },
});
