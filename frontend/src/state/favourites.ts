import { getUnitType, type UnitType } from '@salname/dataset/records/units';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from './persistence';

/** What a reader saw of a unit. It is stored, so that a later change can be named. */
export interface UnitSnapshot {
  holderId: string | null;
  population: number;
  populationYear: number;
  newsIds: string[];
}

export interface Favourite {
  unitType: UnitType;
  unitId: string;
  /** Milliseconds since the epoch. */
  addedAt: number;
  viewedSnapshot?: UnitSnapshot;
}

interface FavouritesState {
  /** Newest first. */
  favourites: Favourite[];
}

export const useFavourites = create<FavouritesState>()(
  persist((): FavouritesState => ({ favourites: [] }), getPersistOptions('favourites')),
);

/** Inserts by `addedAt`, so an undo returns a favourite to its position. A duplicate is ignored. */
export function insertFavourite(favourite: Favourite): void {
  useFavourites.setState(({ favourites }) => {
    if (favourites.some(({ unitId }) => unitId === favourite.unitId)) return { favourites };
    return { favourites: [favourite, ...favourites].sort((first, second) => second.addedAt - first.addedAt) };
  });
}

export function addFavourite(unitId: string): void {
  insertFavourite({ unitType: getUnitType(unitId), unitId, addedAt: Date.now() });
}

export function setViewedSnapshot(unitId: string, viewedSnapshot: UnitSnapshot): void {
  useFavourites.setState(({ favourites }) => ({
    favourites: favourites.map((favourite) =>
      favourite.unitId === unitId ? { ...favourite, viewedSnapshot } : favourite,
    ),
  }));
}

export function removeFavourite(unitId: string): void {
  useFavourites.setState(({ favourites }) => ({
    favourites: favourites.filter((favourite) => favourite.unitId !== unitId),
  }));
}
