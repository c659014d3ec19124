import type { ReactNode } from 'react';

export function CacheSettings(): ReactNode {
  return null;
}
