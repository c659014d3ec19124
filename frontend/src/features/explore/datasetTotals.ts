import type { SqlExecutor } from '@salname/dataset/sqlite/database';

export interface DatasetTotals {
  provinceCount: number;
  districtCount: number;
  institutionCount: number;
  documentCount: number;
  population: number;
  populationYear: number;
}

export async function getDatasetTotals(database: SqlExecutor): Promise<DatasetTotals | null> {
  const [totals] = await database.query<DatasetTotals>(`
    SELECT count(*) AS provinceCount, sum(population) AS population, max(populationYear) AS populationYear,
      (SELECT count(*) FROM districts) AS districtCount,
      (SELECT count(*) FROM institutions) AS institutionCount,
      (SELECT count(*) FROM documents) AS documentCount
    FROM provinces`);
  return totals ?? null;
}
