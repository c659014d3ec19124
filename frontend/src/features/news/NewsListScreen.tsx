import type { ReactNode } from 'react';

export function NewsListScreen(): ReactNode {
  return null;
}
