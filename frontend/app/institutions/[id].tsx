import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InstitutionScreen } from '@/features/institutions/InstitutionScreen';

export default function InstitutionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <InstitutionScreen id={id} />;
}
