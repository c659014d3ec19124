import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';
import { useLinkedQuery } from '@/features/search/useLinkedQuery';

export default function SearchRoute(): ReactNode {
  useLinkedQuery();
  return <ListRoute name="search" />;
}
