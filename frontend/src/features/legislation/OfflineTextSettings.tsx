import type { ReactNode } from 'react';

export function OfflineTextSettings(): ReactNode {
  return null;
}
