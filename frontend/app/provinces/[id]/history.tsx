import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OfficeHistoryScreen } from '@/features/units/OfficeHistoryScreen';

export default function OfficeHistoryRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OfficeHistoryScreen id={id} />;
}
