import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'not-found', route: '/no/such/route' },
  {
    name: 'startup-error',
    route: '/',
    options: { beforeLoad: (page) => page.route(/dataset.*\.db$/, (route) => route.abort()) },
  },
  { name: 'settings', route: '/settings', height: 1500 },
];
