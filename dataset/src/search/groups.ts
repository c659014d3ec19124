import type { LegalDocument } from '../records/documents';
import type { InstitutionType } from '../records/institutions';
import type { Posting } from '../records/people';

/** In the order that breaks a tie between groups. The index stores each group's position. */
export const SEARCH_GROUPS = [
  'provinces',
  'districts',
  'people',
  'legislation',
  'caseLaw',
  'institutions',
  'articles',
  'news',
] as const;

export type SearchGroup = (typeof SEARCH_GROUPS)[number];

export function getGroupIndex(group: SearchGroup): number {
  return SEARCH_GROUPS.indexOf(group);
}

export interface UnitLabel {
  unitName: string;
  provinceName: string;
  isCentral: 0 | 1;
}

export type LabelledPosting = Pick<Posting, 'id' | 'title' | 'unitId' | 'startDate' | 'endDate'> & UnitLabel;

type UnitDetails = UnitLabel & { population: number; aliases: string[] };
type DocumentDetails = Pick<LegalDocument, 'docType' | 'category' | 'number' | 'date'>;
type NewsDetails = { titleEn: string | null; publishedAt: string };

/** What a result row shows besides the name. It is stored with the entry, so a search joins nothing. */
export interface DetailsByGroup {
  provinces: UnitDetails;
  districts: UnitDetails;
  people: { postings: LabelledPosting[] };
  legislation: DocumentDetails;
  caseLaw: DocumentDetails;
  institutions: UnitLabel & { type: InstitutionType; unitId: string };
  articles: NewsDetails;
  news: NewsDetails;
}

export interface ArticleReference {
  /** `11`, `ek-2` or `gecici-3`. */
  article: string;
  clause?: string;
}

export type SearchHit = {
  [Group in SearchGroup]: {
    group: Group;
    id: string;
    name: string;
    details: DetailsByGroup[Group];
    /** Lower is better; comparable across groups. */
    rank: number;
    reference?: ArticleReference;
  };
}[SearchGroup];

export interface GroupResult {
  group: SearchGroup;
  totalCount: number;
  /** Best first, and never empty. */
  hits: SearchHit[];
}
