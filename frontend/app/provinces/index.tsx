import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function ProvincesRoute(): ReactNode {
  return <ListRoute name="provinces" />;
}
