import { createFileGeometryLoader, readLocationTestPoints } from '../../../dev/testing/geometry';
import { locateDistrict } from './locate';

const loadGeometry = createFileGeometryLoader();

test('the release geometry is not schematic', async () => {
  expect((await loadGeometry('country')).isSchematic).toBe(false);
});

test.each(readLocationTestPoints())('$name is inside district $districtId', async ({ districtId, ...coordinates }) => {
  const match = await locateDistrict({ ...coordinates, accuracyMetres: null }, loadGeometry);
  expect(match).toEqual({ kind: 'inside', districtId, isApproximate: false });
});
