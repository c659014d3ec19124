import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function InstitutionsRoute(): ReactNode {
  return <ListRoute name="institutions" />;
}
