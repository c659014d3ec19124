import type { ReactNode } from 'react';

export function RelatedNewsSection(_props: { unitId: string }): ReactNode {
  return null;
}
