import type { ReactNode } from 'react';

export function FavouritesScreen(): ReactNode {
  return null;
}
