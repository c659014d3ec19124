import { useGeometry } from './useGeometry';

const NO_IDS: string[] = [];

/** Ids of the units of the same type that share a border with `unitId`. */
export function useNeighbourIds(unitId: string): string[] {
  return useGeometry('summaries').data?.[unitId]?.neighbourIds ?? NO_IDS;
}
