import type { LegalDocument } from '../records/documents';
import type { InstitutionType } from '../records/institutions';
import type { Posting } from '../records/people';
import type { MatchTier } from './matchTiers';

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

interface UnitNames {
  id: string;
  name: string;
  provinceId: string;
  provinceName: string;
}

type PostingSummary = Pick<Posting, 'id' | 'title' | 'startDate' | 'endDate'> & { unit: UnitNames };
type UnitDetails = { unit: UnitNames; isCentral: 0 | 1; population: number; aliases: string[] };
type DocumentDetails = Pick<LegalDocument, 'docType' | 'category' | 'number' | 'date'>;
type NewsDetails = { titleEn: string | null; publishedAt: string };

/** What a result row shows besides the name. It is stored with the entry, so a search joins nothing. */
export interface DetailsByGroup {
  provinces: UnitDetails;
  districts: UnitDetails;
  people: { photoUrl: string | null; postings: PostingSummary[] };
  legislation: DocumentDetails;
  caseLaw: DocumentDetails;
  institutions: { type: InstitutionType; unit: UnitNames };
  articles: NewsDetails;
  news: NewsDetails;
}

export interface ArticleReference {
  /** `11`, `ek-2` or `gecici-3`. */
  article: string;
  clause?: string;
}

export type SearchHit<Groups extends SearchGroup = SearchGroup> = {
  [Group in Groups]: {
    group: Group;
    id: string;
    name: string;
    details: DetailsByGroup[Group];
    /** Lower is better; comparable across groups. */
    rank: number;
    tier: MatchTier;
    reference?: ArticleReference;
  };
}[Groups];

export interface GroupResult {
  group: SearchGroup;
  totalCount: number;
  /** Best first, and never empty. */
  hits: SearchHit[];
}
