import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'not-found', route: '/no/such/route' },
  { name: 'settings', route: '/settings', height: 1500 },
];
