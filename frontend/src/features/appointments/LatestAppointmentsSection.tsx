import type { ReactNode } from 'react';

export function LatestAppointmentsSection(): ReactNode {
  return null;
}
