import type { ReactNode } from 'react';

export function NewsScreen(_props: { id: string }): ReactNode {
  return null;
}
