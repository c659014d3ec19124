import type { ReactNode } from 'react';
import { View } from 'react-native';

export function UnitOutline({ size }: { unitId: string; size: number; color: string }): ReactNode {
  return <View style={{ width: size, height: size }} />;
}
