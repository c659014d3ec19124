import { projectCoordinates } from '@salname/dataset/geometry/projection';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { BaseMapComponents } from '@/services/baseMap';

import { getDrawnCamera, listDrawnIds } from '../../../../../dev/testing/mapGestures';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { BUYUKORHAN_POSITION as BUYUKORHAN } from '../../../../../dev/testing/services/location';

const BURSA_REGION = { latitude: 40, longitude: 29, latitudeDelta: 2.5, longitudeDelta: 1.56 };
const animateToRegion = jest.fn();

/** Stand-ins that keep their props. They show what the app passes, and nothing of the native maps. */
const components = {
  MapView: function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion }));
    return <View {...props} />;
  },
  Polygon: (props) => <View testID="polygon" {...props} />,
  Marker: (props) => <View testID="marker" {...props} />,
} as unknown as BaseMapComponents;

const getMap = () => screen.getByTestId('native-map');

async function renderNativeMap() {
  const app = await renderApp('/', { isOnline: true, services: { baseMap: { components } } });
  await fireEvent(await screen.findByTestId('native-map'), 'mapReady');
  return app;
}

async function selectBuyukorhan() {
  await fireEvent(getMap(), 'regionChangeComplete', BURSA_REGION);
  await waitFor(() => expect(screen.getAllByTestId('map-label-1783')).toHaveLength(1));
  await fireEvent(getMap(), 'press', { nativeEvent: { coordinate: BUYUKORHAN } });
  await screen.findByRole('heading', { name: 'Büyükorhan' });
}

test('online without a base map, the SVG renderer draws the provinces', async () => {
  await renderApp('/', { isOnline: true });
  await waitFor(() => expect(listDrawnIds('province')).toHaveLength(81));
});

test("the base map's location layer, rotation and pitch are off", async () => {
  await renderNativeMap();
  expect(getMap().props).toMatchObject({ showsUserLocation: false, rotateEnabled: false, pitchEnabled: false });
});

test('every polygon is untappable and has a holes array', async () => {
  await renderNativeMap();
  for (const { props } of screen.getAllByTestId('polygon')) {
    expect([props.tappable, Array.isArray(props.holes)]).toEqual([false, true]);
  }
});

test('a press on the map is hit-tested, and the selection is the last polygon', async () => {
  await renderNativeMap();
  await selectBuyukorhan();
  await waitFor(() => expect(screen.getAllByTestId('polygon').at(-1)!.props.fillColor).toBe('#818CF8B3'));
});

test('a layer change mounts the outlines again, so that they stay above the areas', async () => {
  await renderNativeMap();
  await selectBuyukorhan();
  const findProvinceOutline = () => screen.getAllByTestId('polygon').find(({ props }) => props.strokeWidth === 1.6);
  await waitFor(() => expect(findProvinceOutline()).toBeDefined());
  const previousOutline = findProvinceOutline();
  await fireEvent.press(screen.getByRole('radio', { name: 'Nüfus' }));
  await waitFor(() => expect(previousOutline).not.toBeOnTheScreen());
  expect(findProvinceOutline()).toBeOnTheScreen();
});

test('there are at most 40 labels', async () => {
  await renderNativeMap();
  await selectBuyukorhan();
  expect(screen.getAllByTestId('marker').length).toBeLessThanOrEqual(40);
});

test('a label stops tracking view changes after its layout', async () => {
  await renderNativeMap();
  const getMarker = () => screen.getAllByTestId('marker')[0];
  await fireEvent(getMarker().children[0], 'layout');
  await waitFor(() => expect(getMarker().props.tracksViewChanges).toBe(false));
});

test('"Near me" moves the base map to the district', async () => {
  await renderNativeMap();
  await fireEvent.press(screen.getByRole('button', { name: 'Yakınımda' }));
  await waitFor(() => expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(29, 0));
});

test('going offline keeps the viewport and the selection', async () => {
  const { services } = await renderNativeMap();
  await selectBuyukorhan();
  await services.network.setOnline(false);
  await waitFor(() => expect(listDrawnIds('selection')).toEqual(['1783']));
  expect(getDrawnCamera()).toMatchObject({
    x: expect.closeTo(projectCoordinates(BURSA_REGION).x),
    resolution: expect.closeTo(40),
  });
});

test('going offline over another continent returns to Türkiye', async () => {
  const { services } = await renderNativeMap();
  await fireEvent(getMap(), 'regionChangeComplete', {
    latitude: 40,
    longitude: -74,
    latitudeDelta: 20,
    longitudeDelta: 15,
  });
  await services.network.setOnline(false);
  await waitFor(() => expect(listDrawnIds('province')).toContain('22'));
});
