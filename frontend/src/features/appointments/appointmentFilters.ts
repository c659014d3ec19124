import { createSortKey } from '@salname/dataset/text/sortKey';

import type { UnitNames } from '@/lib/formatter';

import type { Appointment } from './queries';

const LONG_LIST_LENGTH = 40;

function getUnits({ previousPost, newPost }: Appointment): UnitNames[] {
  return [previousPost.unit, newPost?.unit].filter((unit) => unit != null);
}

/** A province includes its districts. */
export function involvesUnit(appointment: Appointment, unitId: string): boolean {
  return getUnits(appointment).some((unit) => unit.id === unitId || unit.provinceId === unitId);
}

/** The provinces that the appointments involve, in Turkish alphabetical order. */
export function listProvinces(appointments: Appointment[]): { id: string; name: string; entryCount: number }[] {
  const provinces = new Map<string, { id: string; name: string; entryCount: number }>();
  for (const appointment of appointments) {
    const nameById = new Map(getUnits(appointment).map((unit) => [unit.provinceId, unit.provinceName]));
    for (const [id, name] of nameById) {
      provinces.set(id, { id, name, entryCount: (provinces.get(id)?.entryCount ?? 0) + 1 });
    }
  }
  return [...provinces.values()].sort((first, second) =>
    createSortKey(first.name) < createSortKey(second.name) ? -1 : 1,
  );
}

export interface AppointmentGroup {
  name: 'favourites' | 'others' | 'all';
  appointments: Appointment[];
}

/** Puts the appointments that involve a favourite first. Each group keeps the decree's order. */
export function groupByFavourites(appointments: Appointment[], favouriteIds: string[]): AppointmentGroup[] {
  const favourites = appointments.filter((appointment) => favouriteIds.some((id) => involvesUnit(appointment, id)));
  const others = appointments.filter((appointment) => !favourites.includes(appointment));
  const groups: AppointmentGroup[] = [
    { name: 'favourites', appointments: favourites },
    { name: favourites.length > 0 ? 'others' : 'all', appointments: others },
  ];
  return groups.filter((group) => group.appointments.length > 0);
}

interface Routes {
  unitIds: string[];
  moves: { fromUnitId: string; toUnitId: string }[];
}

/**
 * A dot for each new post and a line for each move between two units. In a long list, lines start
 * only from postings: a class of a hundred candidates would hide every other move.
 */
export function getRoutes(appointments: Appointment[]): Routes {
  const routes: Routes = { unitIds: [], moves: [] };
  const isLongList = appointments.length > LONG_LIST_LENGTH;
  for (const { previousPost, newPost, isCancelledLater } of appointments) {
    if (!newPost?.unit || isCancelledLater) continue;
    routes.unitIds.push(newPost.unit.id);
    if (!previousPost.unit || previousPost.unit.id === newPost.unit.id || (isLongList && !previousPost.title)) continue;
    routes.moves.push({ fromUnitId: previousPost.unit.id, toUnitId: newPost.unit.id });
  }
  return routes;
}
