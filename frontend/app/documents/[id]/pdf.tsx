import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PdfScreen } from '@/features/pdf/PdfScreen';

export default function PdfRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PdfScreen id={id} />;
}
