import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function LegislationRoute(): ReactNode {
  return <ListRoute name="legislation" />;
}
