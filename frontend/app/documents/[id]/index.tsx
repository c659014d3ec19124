import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentScreen } from '@/features/legislation/DocumentScreen';
import type { ReadingRequest } from '@/features/legislation/reader/readingTarget';

type RouteParameters = { id: string } & Partial<Record<keyof ReadingRequest, string>>;

export default function DocumentRoute(): ReactNode {
  const { id, article, clause, paragraph, terms, contents } = useLocalSearchParams<RouteParameters>();
  return <DocumentScreen id={id} request={{ article, clause, paragraph, terms, contents }} />;
}
