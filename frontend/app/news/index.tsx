import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function NewsRoute(): ReactNode {
  return <ListRoute name="news" />;
}
