import { projectCoordinates } from '@salname/dataset/geometry/projection';
import { Fragment, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type NativeMapView from 'react-native-maps';
import type { MapPressEvent, MapStyleElement } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useBottomInset } from '@/hooks/useLayout';
import { useTheme } from '@/lib/theme';
import type { BaseMapComponents } from '@/services/baseMap';

import type { Camera } from '../model/camera';
import type { ShapeGroup } from '../model/scene';
import { LabelMark, USER_DOT_SIZE, UserDotMark } from './marks';
import { NativeMark, NativeShape } from './nativeOverlays';
import { convertCameraToRegion, convertRegionToCamera } from './nativeRegion';
import { CAMERA_ANIMATION_MS, type MapRendererProps } from './rendererProps';

/** Google's own place names would collide with ours. Apple Maps has no such setting. */
const GOOGLE_MAP_STYLE: MapStyleElement[] = [{ elementType: 'labels', stylers: [{ visibility: 'off' }] }];
/** Each marker is a native view. The labels come in order of priority. */
const MAX_LABEL_MARKER_COUNT = 40;
const USER_DOT_FRAME = { width: USER_DOT_SIZE, height: USER_DOT_SIZE };

export function NativeMap({
  components,
  scene,
  size,
  camera,
  targetCamera,
  onCameraSettle,
  onPress,
}: MapRendererProps & { components: BaseMapComponents }): ReactNode {
  const { MapView, Polygon, Marker } = components;
  const { isDark } = useTheme();
  const animationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  // The padding keeps the provider's logo and legal link above the tab bar.
  const bottomPadding = useBottomInset();
  const frame = { width: size.width, bottomPadding, reportsMeanLatitude: Platform.OS === 'android' };
  const mapRef = useRef<NativeMapView>(null);
  const [initialRegion] = useState(() => convertCameraToRegion(camera, frame));
  const [isReady, setIsReady] = useState(false);

  const animateCamera = useEffectEvent((destination: Camera) => {
    mapRef.current?.animateToRegion(convertCameraToRegion(destination, frame), animationMs);
  });
  useEffect(() => {
    if (isReady && targetCamera) animateCamera(targetCamera);
  }, [isReady, targetCamera]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress(projectCoordinates(nativeEvent.coordinate));
  }

  function renderGroup({ name, stroke, strokeWidth, items }: ShapeGroup): ReactNode {
    return items.map(({ shape, fill }) => (
      <NativeShape
        key={`${name}-${shape.id}`}
        Polygon={Polygon}
        shape={shape}
        fill={fill}
        stroke={stroke}
        strokeWidth={strokeWidth}
      />
    ));
  }

  // Neither platform applies a polygon's zIndex. The latest polygon is on top, so outlines remount when an area changes.
  const areaSignature = scene.areaGroups.flatMap(({ items }) => items.map(({ shape, fill }) => shape.id + fill)).join();

  return (
    <MapView
      ref={mapRef}
      testID="native-map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      showsBuildings={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) =>
        isReady && region.longitudeDelta > 0 && onCameraSettle(convertRegionToCamera(region, frame))
      }
      onPress={handlePress}
    >
      {scene.areaGroups.map(renderGroup)}
      <Fragment key={areaSignature}>{scene.outlineGroups.map(renderGroup)}</Fragment>
      {scene.userPoint && (
        <NativeMark Marker={Marker} point={scene.userPoint} size={USER_DOT_FRAME} onPress={onPress}>
          <UserDotMark center={{ x: USER_DOT_SIZE / 2, y: USER_DOT_SIZE / 2 }} />
        </NativeMark>
      )}
      {scene.labels.slice(0, MAX_LABEL_MARKER_COUNT).map((label) => (
        <NativeMark
          key={[label.id, label.text, label.color, label.fontSize].join()}
          Marker={Marker}
          point={label.point}
          size={label}
          onPress={onPress}
        >
          <LabelMark label={label} center={{ x: label.width / 2, y: label.height / 2 }} />
        </NativeMark>
      ))}
    </MapView>
  );
}
