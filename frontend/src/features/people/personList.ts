import { comparePostings } from '@salname/dataset/postingOrder';
import type { Posting, PostingTitle } from '@salname/dataset/records/people';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { create } from 'zustand';

import { type AreaFilter, isInArea, WHOLE_COUNTRY } from '@/lib/areaFilter';
import { filterByText } from '@/lib/textFilter';

/** A person with their current posting. The posting's columns are null when there is none. */
export interface PersonSummary extends AreaFilter {
  id: string;
  fullName: string;
  photoUrl: string | null;
  filterText: string;
  title: PostingTitle | null;
  startDate: Posting['startDate'];
  unitId: string;
  unitName: string;
  provinceName: string;
}

/** In Turkish alphabetical order. Of two current postings, the one that started last counts. */
export function listPeople(database: SqlExecutor): Promise<PersonSummary[]> {
  return database.query<PersonSummary>(`
    SELECT people.id, fullName, photoUrl, title, coalesce(max(nullif(startDate, 'unknown')), 'unknown') AS startDate, unitId,
      coalesce(districts.name, provinces.name) AS unitName, provinces.id AS provinceId, provinces.name AS provinceName, region,
      concat_ws(' ', people.filterText, districts.filterText, provinces.filterText) AS filterText
    FROM people
      LEFT JOIN postings ON postings.personId = people.id AND postings.endDate IS NULL
      LEFT JOIN districts ON districts.id = postings.unitId
      LEFT JOIN provinces ON provinces.id = coalesce(districts.provinceId, postings.unitId)
    GROUP BY people.id
    ORDER BY people.sortKey`);
}

export interface PersonListFilters {
  query: string;
  area: AreaFilter;
  title: PostingTitle | 'none' | null;
  sort: 'name' | 'plate' | 'newest';
}

export const usePersonListFilters = create<PersonListFilters>(() => ({
  query: '',
  area: WHOLE_COUNTRY,
  title: null,
  sort: 'name',
}));

const UNPLACED_RANK = 100;

export function arrangePeople(
  people: PersonSummary[],
  { query, area, title, sort }: PersonListFilters,
): PersonSummary[] {
  const candidates = people.filter(
    (person) => isInArea(person, area) && (title === null || title === (person.title ?? 'none')),
  );
  const matches = filterByText(candidates, query, (person) => person.filterText);
  if (sort === 'plate')
    return matches.sort(
      (first, second) => Number(first.provinceId ?? UNPLACED_RANK) - Number(second.provinceId ?? UNPLACED_RANK),
    );
  if (sort === 'newest')
    return matches.sort((first, second) =>
      comparePostings(
        { id: first.id, startDate: first.startDate, endDate: null },
        { id: second.id, startDate: second.startDate, endDate: null },
      ),
    );
  return matches;
}
