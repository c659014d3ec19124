import type { ReactNode } from 'react';

import { ListRoute } from '@/features/navigation/listScreens';

export default function FavouritesRoute(): ReactNode {
  return <ListRoute name="favourites" />;
}
