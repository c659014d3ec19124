import type { ReactNode } from 'react';

export function InstitutionListScreen(): ReactNode {
  return null;
}
