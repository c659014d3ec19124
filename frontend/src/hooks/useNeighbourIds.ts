/** Ids of the units of the same type that share a border with `unitId`. */
export function useNeighbourIds(_unitId: string): string[] {
  return [];
}
