import type { ReactNode } from 'react';
import { View } from 'react-native';

/** For the dark header card. A null `unitId` is the whole country. */
export function UnitShape({ width, height }: { unitId: string | null; width: number; height: number }): ReactNode {
  return <View style={{ width, height }} />;
}
