import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function DistrictsRoute(): ReactNode {
  return <ListRoute name="districts" />;
}
