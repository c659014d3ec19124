import type { ReactNode } from 'react';

export function PersonScreen(_props: { id: string }): ReactNode {
  return null;
}
