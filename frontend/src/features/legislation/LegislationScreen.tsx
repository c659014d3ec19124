import type { ReactNode } from 'react';

export function LegislationScreen(): ReactNode {
  return null;
}
