import { doBoundsIntersect } from '@salname/dataset/geometry/bounds';
import fc from 'fast-check';

import { listUnits } from '@/database/units';
import { formatters } from '@/lib/formatter';

import { openBundledDatabase } from '../../../../../dev/testing/databases';
import { createFileGeometryLoader } from '../../../../../dev/testing/geometry';
import { type Camera, convertToScreen, getResolution } from './camera';
import { listLabelCandidates } from './labelCandidates';
import { getLabelBox, placeLabels } from './labelPlacement';
import { CLASS_BREAKS, getLayerColor, getLayerValue, type ThematicLayer } from './layers';
import { darkMapColors, lightMapColors } from './mapColors';
import { buildAreaGroups, buildOutlineGroups, NO_FILL, type SceneInput } from './scene';
import { findShapeAtPoint, listDividedProvinceIds, selectVisibleShapes } from './visibleShapes';

const loadGeometry = createFileGeometryLoader();
const database = openBundledDatabase();
const country = await loadGeometry('country');
const bursa = await loadGeometry('province-16');
const buyukorhan = bursa.districts.find(({ id }) => id === '1783')!;
const unitList = [...(await listUnits(database, 'province')), ...(await listUnits(database, 'district'))];
const units = new Map(unitList.map((unit) => [unit.id, unit]));
const viewport = { width: 390, height: 844, topInset: 110, bottomInset: 170 };

function createBursaCamera(zoom: number): Camera {
  return { ...bursa.province.labelPoint, resolution: getResolution(zoom) };
}

async function createInput(camera: Camera, overrides: Partial<SceneInput> = {}): Promise<SceneInput> {
  const ids = listDividedProvinceIds(country.provinces, overrides.selection?.province.id ?? null, camera, viewport);
  const assets = await Promise.all(ids.map((id) => loadGeometry(`province-${id}`)));
  const shapes = selectVisibleShapes(country.provinces, assets, camera, viewport);
  const level = ids.length > 0 ? 'district' : 'province';
  return { ...shapes, units, layer: 'boundaries', level, selection: null, colors: lightMapColors, ...overrides };
}

describe('level of detail', () => {
  test('no districts load up to zoom 8', () => {
    expect(listDividedProvinceIds(country.provinces, null, createBursaCamera(7.99), viewport)).toEqual([]);
  });

  test("a selected province's districts load at any zoom", () => {
    expect(listDividedProvinceIds(country.provinces, '16', createBursaCamera(5), viewport)).toEqual(['16']);
  });

  test('past zoom 8 the provinces in view load their districts', () => {
    expect(listDividedProvinceIds(country.provinces, null, createBursaCamera(8.1), viewport)).toEqual(
      expect.arrayContaining(['16', '43', '77']),
    );
  });

  test('a province out of view loads no districts', () => {
    expect(listDividedProvinceIds(country.provinces, null, createBursaCamera(8.1), viewport)).not.toContain('06');
  });

  test.each([
    [7, '16'],
    [8.1, '1783'],
  ])('at zoom %d a tap on Büyükorhan hits unit %s', async (zoom, expectedId) => {
    expect(findShapeAtPoint(buyukorhan.labelPoint, await createInput(createBursaCamera(zoom)))?.id).toBe(expectedId);
  });
});

describe('layers', () => {
  const thematicLayers = Object.keys(CLASS_BREAKS) as ThematicLayer[];

  function computeLuminance(color: string): number {
    const [red, green, blue] = [1, 3, 5].map((start) => (parseInt(color.slice(start, start + 2), 16) / 255) ** 2.2);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  test.each(thematicLayers)('every %s class of both levels holds a unit', (layer) => {
    for (const type of ['province', 'district']) {
      const usedColors = unitList
        .filter((unit) => unit.type === type)
        .map((unit) => getLayerColor(unit, layer, lightMapColors));
      expect(usedColors).toEqual(expect.arrayContaining(lightMapColors.ramps[layer]));
    }
  });

  test.each(thematicLayers)('adjacent %s classes differ in lightness, so that no hue is needed', (layer) => {
    for (const { ramps } of [lightMapColors, darkMapColors]) {
      const luminances = ramps[layer].map((color) => computeLuminance(color) + 0.05);
      const contrasts = luminances
        .slice(1)
        .map((value, index) => Math.max(value / luminances[index], luminances[index] / value));
      expect(Math.min(...contrasts)).toBeGreaterThan(1.12);
    }
  });

  test('a value on a threshold belongs to the class above', () => {
    const unit = { ...units.get('16')!, population: 4000, areaKm2: 100 };
    expect(getLayerColor(unit, 'density', lightMapColors)).toBe(lightMapColors.ramps.density[1]);
  });

  test('a unit without an area has the no-data colour on the density layer', () => {
    expect(getLayerColor({ ...units.get('16')!, areaKm2: 0 }, 'density', lightMapColors)).toBe(lightMapColors.noData);
  });

  test('every district has a change figure, since its base year follows the last split', () => {
    expect(unitList.filter((unit) => getLayerValue(unit, 'change') === null)).toEqual([]);
  });

  test('provinces are muted while districts carry the scale', async () => {
    const selection = { shape: bursa.province, province: bursa.province };
    const [mutedGroup, districtGroup] = buildAreaGroups(
      await createInput(createBursaCamera(7), { selection, layer: 'population' }),
    );
    expect([mutedGroup.items.every(({ shape }) => shape.id.length === 2), districtGroup.items.length]).toEqual([
      true,
      17,
    ]);
  });

  test('a selection keeps its data colour on a thematic layer', async () => {
    const selection = { shape: buyukorhan, province: bursa.province };
    const groups = buildOutlineGroups(await createInput(createBursaCamera(7), { selection, layer: 'density' }));
    expect(groups.at(-1)!.items).toEqual([{ shape: buyukorhan, fill: NO_FILL }]);
  });
});

describe('labels', () => {
  test('labels never overlap, at any camera, language and font scale', async () => {
    const camera = fc.record({
      x: fc.integer({ min: country.bounds.left, max: country.bounds.right }),
      y: fc.integer({ min: country.bounds.top, max: country.bounds.bottom }),
      resolution: fc.integer({ min: 45, max: 120 }).map((tenths) => getResolution(tenths / 10)),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.noBias(camera),
        fc.constantFrom(formatters.tr, formatters.en),
        fc.constantFrom(1, 2),
        async (camera, formatter, fontScale) => {
          const labels = placeLabels(
            listLabelCandidates(await createInput(camera), formatter, fontScale),
            camera,
            viewport,
          );
          const boxes = labels.map((label) => getLabelBox(convertToScreen(label.point, camera, viewport), label));
          expect(
            boxes.filter((box, index) => boxes.slice(0, index).some((other) => doBoundsIntersect(box, other))),
          ).toEqual([]);
        },
      ),
      { seed: 1 },
    );
  });

  test('the selected district is labelled even when it is small on screen', async () => {
    const camera = createBursaCamera(5);
    const input = await createInput(camera, { selection: { shape: buyukorhan, province: bursa.province } });
    expect(placeLabels(listLabelCandidates(input, formatters.tr, 1), camera, viewport)[0].text).toBe('Büyükorhan');
  });
});
