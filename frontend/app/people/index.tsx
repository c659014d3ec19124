import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function PeopleRoute(): ReactNode {
  return <ListRoute name="people" />;
}
