/** Reads the SVG district drawings of turkey-district-maps-3, which exports one React component a province. */
import { createRequire } from 'node:module';

import type { Ring } from '@salname/dataset/geometry/path';
import { createNameKey } from '@salname/dataset/node/geometry/matchDistricts';
import { type ComponentType, createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { svgPathProperties } from 'svg-path-properties';

interface Drawing {
  name: string;
  d: string;
}

interface ProvinceMapProps {
  distWrapper(element: unknown, drawing: Drawing): null;
  customStyle: object;
  strokeStyle: object;
  viewBox: object;
}

const CURVE_COMMANDS = ['C', 'Q', 'A'];
const CURVE_SAMPLE_FRACTIONS = [1 / 3, 2 / 3];

function flattenSubpath(pathData: string): Ring {
  return new svgPathProperties(pathData).getParts().flatMap((part) => {
    const fractions = CURVE_COMMANDS.includes(part.details[0]) ? CURVE_SAMPLE_FRACTIONS : [];
    return [part.start, ...fractions.map((fraction) => part.getPointAtLength(fraction * part.length))];
  });
}

function flattenPath(pathData: string): Ring[] {
  return pathData
    .split(/(?=M)/)
    .map(flattenSubpath)
    .filter((ring) => ring.length >= 3);
}

/** Returns the rings of each district of a province, in SVG coordinates, by `createNameKey` of its name. */
export function readDistrictDrawings(provinceName: string): Map<string, Ring[]> {
  const components: Record<string, ComponentType<ProvinceMapProps>> = createRequire(import.meta.url)(
    'turkey-district-maps-3',
  );
  const componentName = Object.keys(components).find((name) => createNameKey(name) === createNameKey(provinceName));
  const drawings = new Map<string, Ring[]>();
  if (!componentName) return drawings;

  function collectDrawing(_element: unknown, { name, d }: Drawing): null {
    drawings.set(createNameKey(name), flattenPath(d));
    return null;
  }
  // React 19 ignores the package's defaultProps, so the props that it destructures are passed empty.
  const props = { distWrapper: collectDrawing, customStyle: {}, strokeStyle: {}, viewBox: {} };
  renderToStaticMarkup(createElement(components[componentName]!, props));
  return drawings;
}
