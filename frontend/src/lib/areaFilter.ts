/** Null means no restriction. `region` is the Turkish name. */
export interface AreaFilter {
  region: string | null;
  provinceId: string | null;
}

export const WHOLE_COUNTRY: AreaFilter = { region: null, provinceId: null };

export function isInArea(item: AreaFilter, { region, provinceId }: AreaFilter): boolean {
  return (region === null || item.region === region) && (provinceId === null || item.provinceId === provinceId);
}
