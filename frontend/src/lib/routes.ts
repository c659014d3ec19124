import { getUnitType } from '@salname/dataset/records/units';

export function getUnitPath(unitId: string): `/provinces/${string}` | `/districts/${string}` {
  return getUnitType(unitId) === 'province' ? `/provinces/${unitId}` : `/districts/${unitId}`;
}

export function isTabPath(path: string): boolean {
  return /^\/(explore|search|favourites|settings)?(\?|$)/.test(path);
}
