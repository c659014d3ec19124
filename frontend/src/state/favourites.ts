import { getUnitType, type UnitType } from '@salname/dataset/records/units';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from './persistence';

export interface Favourite {
  unitType: UnitType;
  unitId: string;
  /** Milliseconds since the epoch. */
  addedAt: number;
}

interface FavouritesState {
  /** Newest first. */
  favourites: Favourite[];
}

export const useFavourites = create<FavouritesState>()(
  persist((): FavouritesState => ({ favourites: [] }), getPersistOptions('favourites')),
);

/** Passing the original `addedAt` restores a removed favourite to its position. */
export function addFavourite(unitId: string, addedAt = Date.now()): void {
  useFavourites.setState(({ favourites }) => {
    if (favourites.some((favourite) => favourite.unitId === unitId)) return { favourites };
    const favourite = { unitType: getUnitType(unitId), unitId, addedAt };
    return { favourites: [favourite, ...favourites].sort((first, second) => second.addedAt - first.addedAt) };
  });
}

export function removeFavourite(unitId: string): void {
  useFavourites.setState(({ favourites }) => ({
    favourites: favourites.filter((favourite) => favourite.unitId !== unitId),
  }));
}
