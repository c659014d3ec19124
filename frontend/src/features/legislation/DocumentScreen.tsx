import type { ReactNode } from 'react';

export function DocumentScreen(_props: { id: string; article?: string; clause?: string }): ReactNode {
  return null;
}
