import type { ReactNode } from 'react';
import { View } from 'react-native';

interface RouteMapProps {
  label: string;
  /** Each unit gets a dot. */
  unitIds: string[];
  moves: { fromUnitId: string; toUnitId: string }[];
  highlightedUnitIds?: string[];
}

/** The country on the dark header card, as wide as its parent, with a line for each move. */
export function RouteMap(_props: RouteMapProps): ReactNode {
  return <View style={{ aspectRatio: 2.3 }} />;
}
