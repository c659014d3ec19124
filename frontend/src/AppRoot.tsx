import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { type Services, ServicesContext } from '@/services/services';

const routeContext = require.context('../app', true, /\.tsx$/);

export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
