import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { UnitScreen } from '@/features/units/UnitScreen';

export default function UnitRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UnitScreen id={id} />;
}
