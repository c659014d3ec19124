import type { ReactNode } from 'react';

export function UnitScreen(_props: { id: string }): ReactNode {
  return null;
}
