import type { CountryAsset, GeometryAssets } from '@salname/dataset/geometry/assets';
import { expandBounds } from '@salname/dataset/geometry/bounds';
import { type Point, projectCoordinates } from '@salname/dataset/geometry/projection';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useGeometry } from '@/hooks/useGeometry';
import { darkTheme, onDarkColors } from '@/lib/theme';

import { formatViewBox } from './viewBox';

interface RouteMapProps {
  label: string;
  /** Each unit gets a dot. */
  unitIds: string[];
  moves: { fromUnitId: string; toUnitId: string }[];
  highlightedUnitIds?: string[];
}

/** Map units for one point on a phone, where the country is about 320 points wide. */
const UNITS_PER_POINT = 600;
const ROUTE_COLOR = '#6EE7B7';
/** How far a line bends to the side, as a share of its length, so that a move and its return stay apart. */
const CURVATURE = 0.12;
/** From this many dots on, the marks are finer. */
const DENSE_DOT_COUNT = 20;

function createArcPath(from: Point, to: Point): string {
  const controlX = (from.x + to.x) / 2 + (to.y - from.y) * CURVATURE;
  const controlY = (from.y + to.y) / 2 - (to.x - from.x) * CURVATURE;
  return `M${from.x},${from.y}Q${controlX},${controlY},${to.x},${to.y}`;
}

function Routes({
  country,
  summaries,
  unitIds,
  moves,
  highlightedUnitIds = [],
}: Omit<RouteMapProps, 'label'> & { country: CountryAsset; summaries: GeometryAssets['summaries'] }): ReactNode {
  /** Units without geometry are left out. */
  function listPoints(ids: string[]): Point[] {
    return [...new Set(ids)].flatMap((id) => (summaries[id] ? [projectCoordinates(summaries[id].centroid)] : []));
  }
  const dots = listPoints(unitIds);
  const markUnit = dots.length >= DENSE_DOT_COUNT ? 0.6 * UNITS_PER_POINT : UNITS_PER_POINT;
  const arcPaths = moves.map(({ fromUnitId, toUnitId }) => {
    const [from, to] = listPoints([fromUnitId, toUnitId]);
    return from && to ? createArcPath(from, to) : '';
  });

  return (
    <Svg width="100%" height="100%" viewBox={formatViewBox(expandBounds(country.bounds, 4 * UNITS_PER_POINT))}>
      <Path
        d={country.provinces.map(({ path }) => path).join('')}
        fill={onDarkColors.border}
        stroke={onDarkColors.border}
        strokeWidth={0.6 * UNITS_PER_POINT}
        strokeLinejoin="bevel"
      />
      <Path
        d={arcPaths.join('')}
        fill="none"
        stroke={ROUTE_COLOR}
        strokeWidth={1.4 * markUnit}
        strokeDasharray={[3 * markUnit, 3 * markUnit]}
      />
      <G fill={ROUTE_COLOR}>
        {dots.map(({ x, y }, index) => (
          <Circle key={index} testID="route-dot" cx={x} cy={y} r={3.8 * markUnit} />
        ))}
      </G>
      <G fill={onDarkColors.text} stroke={darkTheme.accents.people.solid} strokeWidth={3 * markUnit}>
        {listPoints(highlightedUnitIds).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={6 * markUnit} />
        ))}
      </G>
    </Svg>
  );
}

/** The country on the dark header card, as wide as its parent, with a line for each move. */
export function RouteMap({ label, ...props }: RouteMapProps): ReactNode {
  const country = useGeometry('country').data;
  const summaries = useGeometry('summaries').data;
  return (
    <View accessible role="img" aria-label={label} style={styles.map}>
      {country && summaries && <Routes country={country} summaries={summaries} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 2.3 },
});
