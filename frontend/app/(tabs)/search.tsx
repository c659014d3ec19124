import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function SearchRoute(): ReactNode {
  return <ListRoute name="search" />;
}
