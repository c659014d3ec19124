import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFileGeometryLoader } from '../../../../dev/testing/geometry';
import { REPOSITORY_ROOT } from '../paths';
import { buildGeometry, createFileSource } from './buildGeometry';
import { createAreaFeature } from './features';
import { matchDistricts } from './matchDistricts';

function createDistrict(id: string, name: string, seatLongitude: number) {
  return { id, provinceId: '01', name, aliases: [], isCentral: name === 'Merkez', seatLatitude: 38.5, seatLongitude };
}

/** A square of one degree. */
function createFeature(west: number, properties: Record<string, string>) {
  const ring = [
    { x: west, y: 38 },
    { x: west + 1, y: 38 },
    { x: west + 1, y: 39 },
    { x: west, y: 39 },
  ];
  return createAreaFeature([[ring]], properties);
}

const units = {
  provinces: [{ id: '01', name: 'Örnek' }],
  districts: [createDistrict('1001', 'Merkez', 30.5), createDistrict('1002', 'Çayırlık', 31.5)],
};

describe('matching features to districts', () => {
  function listMatchedIds(features: ReturnType<typeof createFeature>[]) {
    return matchDistricts(features, units).matchedFeatures.map(({ properties }) => properties.id);
  }

  test('an id wins over the seat', () => {
    expect(listMatchedIds([createFeature(30.4, { id: '1002' })])).toEqual(['1002']);
  });

  test("an id far from the district's seat is not taken as ours", () => {
    expect(listMatchedIds([createFeature(40, { id: '1002' })])).toEqual([]);
  });

  test('a name matches without its Turkish letters, with the seat just outside', () => {
    expect(listMatchedIds([createFeature(31.55, { shapeName: 'Cayirlik' })])).toEqual(['1002']);
  });

  test("a central district matches its province's name", () => {
    expect(listMatchedIds([createFeature(29.45, { name: 'Örnek (Merkez)' })])).toEqual(['1001']);
  });

  test('a renamed district matches by its seat', () => {
    expect(listMatchedIds([createFeature(31, { name: 'Eski Ad' })])).toEqual(['1002']);
  });
});

describe('building the assets', () => {
  let directory: string;
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'salname-geometry-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function createSource(features: unknown[], text = JSON.stringify({ type: 'FeatureCollection', features })) {
    const filePath = path.join(directory, 'boundaries.geojson');
    writeFileSync(filePath, text);
    return createFileSource(filePath);
  }

  test('districts that share a border are neighbours', async () => {
    await buildGeometry(createSource([createFeature(30, {}), createFeature(31, {})]), units, directory);
    expect((await createFileGeometryLoader(directory)('summaries'))['1001'].neighbourIds).toEqual(['1002']);
  });

  test('the report lists a district without a polygon', async () => {
    const report = await buildGeometry(createSource([createFeature(30, {})]), units, directory);
    expect(report).toContain('No polygon matches 1002 Çayırlık (province 01).');
  });

  test('unchanged inputs are not built again', async () => {
    const source = createSource([createFeature(30, {})]);
    await buildGeometry(source, units, directory);
    expect(await buildGeometry(source, units, directory)).toBe('The geometry is up to date.');
  });

  test('a build from a boundary file replaces schematic assets', async () => {
    const source = createSource([createFeature(30, {})]);
    await buildGeometry({ ...source, isSchematic: true }, units, directory);
    await buildGeometry(source, units, directory);
    expect((await createFileGeometryLoader(directory)('country')).isSchematic).toBe(false);
  });

  test('a failed build leaves no earlier assets', async () => {
    await buildGeometry(createSource([createFeature(30, {})]), units, directory);
    await buildGeometry(createSource([]), units, directory).catch(() => undefined);
    expect(existsSync(path.join(directory, 'geometry'))).toBe(false);
  });

  test.each([
    ['text that is not JSON', () => createSource([], '<html>'), 'Expected TopoJSON or GeoJSON'],
    ['a file without polygons', () => createSource([]), 'Expected Polygon or MultiPolygon features'],
    ['projected coordinates', () => createSource([createFeature(500_000, {})]), 'Expected WGS 84 coordinates'],
    ['another country', () => createSource([createFeature(2, {})]), 'No feature matches a district'],
  ])('%s is refused with the cause', async (_description, createBadSource, expectedMessage) => {
    await expect(buildGeometry(createBadSource(), units, directory)).rejects.toThrow(expectedMessage);
  });

  test('the release script stops without a boundary file and says where to get one', () => {
    const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'dataset/scripts/buildGeometry.ts'], {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXTERNAL_DATA_DIRECTORY: directory },
      encoding: 'utf8',
    });
    expect({ status, stderr }).toEqual({ status: 1, stderr: expect.stringContaining('geoboundaries.org') });
  });
});
