import type { ReactNode } from 'react';

export function PersonListScreen(): ReactNode {
  return null;
}
