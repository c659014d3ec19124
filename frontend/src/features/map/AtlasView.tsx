import type { Point } from '@salname/dataset/geometry/projection';
import { getUnitType } from '@salname/dataset/records/units';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';
import { playSelectionHaptic } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';
import { useServices } from '@/services/services';

import type { Layer } from './model/layers';
import { MapOverlay } from './panel/MapOverlay';
import type { PanelProps } from './panel/panelProps';
import { SidePanel } from './panel/SidePanel';
import type { Atlas } from './queries';
import { NativeMap } from './renderers/NativeMap';
import { SvgMap } from './renderers/SvgMap';
import { useCamera } from './useCamera';
import { useMapLayout } from './useMapLayout';
import type { MapController } from './useMapState';
import { useScene } from './useScene';

export function AtlasView({ atlas, controller }: { atlas: Atlas; controller: MapController }): ReactNode {
  const { t } = useTranslation('map');
  const { isDark } = useTheme();
  const { baseMap } = useServices();
  const baseMapComponents = useIsOnline() ? baseMap.components : null;
  const [layer, setLayer] = useState<Layer>('boundaries');
  const layout = useMapLayout();
  const { viewport } = layout;
  const { camera, targetCamera, limits, settleCamera, zoomBy } = useCamera(controller, atlas.country.bounds, viewport);
  const { scene, level, findShape } = useScene({ atlas, controller, layer, camera, viewport });

  function handlePress(point: Point): void {
    const unitId = findShape(point)?.id;
    if (!unitId) return controller.dispatch({ type: 'clearSelection' });
    playSelectionHaptic();
    if (getUnitType(unitId) === 'province') controller.dispatch({ type: 'frameUnit', unitId });
    else controller.dispatch({ type: 'pressDistrict', unitId, point, camera: targetCamera ?? camera });
  }

  const rendererProps = {
    scene,
    size: viewport,
    camera,
    targetCamera,
    limits,
    onCameraSettle: settleCamera,
    onPress: handlePress,
  };
  const panelProps: PanelProps = { controller, layer, level, onLayerChange: setLayer };

  return (
    <View style={styles.screen}>
      {layout.hasSidePanel && <SidePanel {...panelProps} />}
      <View style={styles.map} onLayout={layout.measureMap}>
        {baseMapComponents ? (
          // Google Maps reads its colour scheme only on mount.
          <NativeMap key={String(isDark)} components={baseMapComponents} {...rendererProps} />
        ) : (
          <View accessible role="img" aria-label={t('description')} style={styles.map}>
            <SvgMap country={atlas.country} backdrop={atlas.backdrop} {...rendererProps} />
          </View>
        )}
        <MapOverlay
          {...panelProps}
          layout={layout}
          isSchematic={atlas.country.isSchematic}
          hasProviderLogo={baseMapComponents !== null}
          onZoom={zoomBy}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row' },
  map: { flex: 1 },
});
