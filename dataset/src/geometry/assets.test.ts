import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { createFileGeometryLoader } from '../../../dev/testing/geometry';
import { GENERATED_ASSETS_DIRECTORY } from '../node/paths';
import { VERTEX_BUDGETS } from './assets';
import { findRegionAtPoint } from './hitTest';
import { countVertices } from './path';

const loadGeometry = createFileGeometryLoader();
const { provinces } = await loadGeometry('country');
const provinceAssets = await Promise.all(provinces.map(({ id }) => loadGeometry(`province-${id}`)));
const districts = provinceAssets.flatMap((asset) => asset.districts);

test('the bundled geometry has 81 provinces and 973 districts', () => {
  expect([provinces.length, districts.length]).toEqual([81, 973]);
});

test('the provinces stay inside their vertex budget', () => {
  expect(countVertices(provinces)).toBeLessThanOrEqual(VERTEX_BUDGETS.country);
});

test("each province's districts stay inside their vertex budget", () => {
  const vertexCounts = provinceAssets.map((asset) => countVertices(asset.districts));
  expect(Math.max(...vertexCounts)).toBeLessThanOrEqual(VERTEX_BUDGETS.province);
});

test('every label point lies inside its unit', () => {
  const misplacedShapes = [...provinces, ...districts].filter((shape) => !findRegionAtPoint(shape.labelPoint, [shape]));
  expect(misplacedShapes.map(({ id }) => id)).toEqual([]);
});

test('every unit has a thumbnail', async () => {
  expect(Object.values(await loadGeometry('thumbnails')).filter(Boolean)).toHaveLength(81 + 973);
});

test('Kilis borders only Gaziantep', async () => {
  expect((await loadGeometry('summaries'))['79'].neighbourIds).toEqual(['27']);
});

test('the database and the geometry take at most 12 MB', () => {
  const fileNames = readdirSync(GENERATED_ASSETS_DIRECTORY, { recursive: true, encoding: 'utf8' });
  const byteCount = fileNames
    .filter((name) => /\.(db|geo)$/.test(name))
    .reduce((sum, name) => sum + statSync(path.join(GENERATED_ASSETS_DIRECTORY, name)).size, 0);
  expect(byteCount).toBeLessThanOrEqual(12_000_000);
});
