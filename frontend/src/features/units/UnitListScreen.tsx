import type { ReactNode } from 'react';

export function ProvinceListScreen(): ReactNode {
  return null;
}
export const DistrictListScreen = ProvinceListScreen;
