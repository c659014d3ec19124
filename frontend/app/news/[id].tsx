import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewsScreen } from '@/features/news/NewsScreen';

export default function NewsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewsScreen id={id} />;
}
