import { unprojectPoint } from '@salname/dataset/geometry/projection';

import { getZoom } from '../model/camera';
import { convertCameraToRegion, convertRegionToCamera } from './nativeRegion';

const frame = { width: 390, bottomPadding: 80, reportsMeanLatitude: false };
const camera = { x: 100_000, y: 50_000, resolution: 500 };
const expectedCamera = { x: expect.closeTo(camera.x), y: expect.closeTo(camera.y), resolution: expect.closeTo(500) };

test('a camera survives the conversion to a region and back', () => {
  expect(convertRegionToCamera(convertCameraToRegion(camera, frame), frame)).toEqual(expectedCamera);
});

test('the zoom of a region is log2(360 × width / (256 × longitudeDelta))', () => {
  const region = { latitude: 40, longitude: 29, latitudeDelta: 3, longitudeDelta: 2 };
  expect(getZoom(convertRegionToCamera(region, frame))).toBeCloseTo(Math.log2((360 * 390) / (256 * 2)));
});

test("Google's mean latitude is corrected to the centre of the view", () => {
  const north = unprojectPoint({ x: camera.x, y: camera.y - 400 * camera.resolution });
  const south = unprojectPoint({ x: camera.x, y: camera.y + (400 - frame.bottomPadding) * camera.resolution });
  const region = {
    longitude: north.longitude,
    longitudeDelta: 19.5,
    latitude: (north.latitude + south.latitude) / 2,
    latitudeDelta: north.latitude - south.latitude,
  };
  expect(convertRegionToCamera(region, { ...frame, reportsMeanLatitude: true })).toEqual(expectedCamera);
});
