import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentScreen } from '@/features/legislation/DocumentScreen';

export default function DocumentRoute(): ReactNode {
  const { id, article, clause } = useLocalSearchParams<{ id: string; article?: string; clause?: string }>();
  return <DocumentScreen id={id} article={article} clause={clause} />;
}
