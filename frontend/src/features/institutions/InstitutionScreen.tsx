import type { ReactNode } from 'react';

export function InstitutionScreen(_props: { id: string }): ReactNode {
  return null;
}
