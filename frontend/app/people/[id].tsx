import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PersonScreen } from '@/features/people/PersonScreen';

export default function PersonRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen id={id} />;
}
