import type { ReactNode } from 'react';

export function AppointmentsScreen(): ReactNode {
  return null;
}
