import type { Posting } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';
import { normalizeSearchText } from '@salname/dataset/text/normalize';
import { distance } from 'fastest-levenshtein';

/** A title in a unit: what a posting is held in. */
export interface Office extends Pick<Posting, 'title' | 'unitType' | 'unitId'> {
  /** The gazette's wording, such as `Bursa - Yıldırım Kaymakamı`. */
  label: string;
}

export interface OfficeIndex {
  officesByKey: Map<string, Office[]>;
  offices: Office[];
}

export type PostResolution =
  | { kind: 'office'; office: Office }
  /** A ministry post, a candidacy or anything else that is not a posting. */
  | { kind: 'other' }
  /** A central district has no district governor. */
  | { kind: 'centralDistrict' }
  | { kind: 'unresolved'; suggestions: string[] };

const SUGGESTION_COUNT = 3;
const MAX_SUGGESTION_DISTANCE = 4;
const UNTITLED_EDIT_WEIGHT = 2;

const OFFICE_TITLE_PATTERN = /\b(valisi|kaymakami|vali yardimcisi)\b/;
const FORMER_POST_PATTERN = /\beski\b|^merkez vali/;
const OTHER_TITLE_PATTERN =
  /((mudur|baskan|musavir|mufettis|aday|vekil|uye|sekreter|danisman|uzman)(s?[iu]|l[iu]g[iu](n[ea])?)?|(mudur|baskan|bakan|sekreter|mustesar) yardimci\w+|emrine|^vali|^kaymakam)$/;

/** Ignores case, diacritics, spaces and punctuation, and the `Valiliğine` form of a title. */
function createPostKey(post: string): string {
  return normalizeSearchText(post)
    .replace(/\bvaliligi(ne)?$/, 'valisi')
    .replace(/\bvali (yardimciligi(na)?|yrd)$/, 'vali yardimcisi')
    .replace(/\bkaymakamligi(na)?$/, 'kaymakami')
    .replaceAll(' ', '');
}

export function createOfficeIndex({ provinces, districts }: Pick<Dataset, 'provinces' | 'districts'>): OfficeIndex {
  const index: OfficeIndex = { officesByKey: new Map(), offices: [] };
  function addOffice(office: Office, spellings: string[]): void {
    index.offices.push(office);
    for (const key of new Set(spellings.map(createPostKey))) {
      index.officesByKey.set(key, [...(index.officesByKey.get(key) ?? []), office]);
    }
  }

  for (const province of provinces) {
    const provinceNames = [province.name, ...province.aliases];
    const unit = { unitType: 'province', unitId: province.id } as const;
    addOffice(
      { ...unit, title: 'governor', label: `${province.name} Valisi` },
      provinceNames.map((name) => `${name} Valisi`),
    );
    addOffice(
      { ...unit, title: 'deputy_governor', label: `${province.name} Vali Yardımcısı` },
      provinceNames.map((name) => `${name} Vali Yardımcısı`),
    );
    for (const district of districts.filter((row) => row.provinceId === province.id && !row.isCentral)) {
      const label = `${province.name} - ${district.name} Kaymakamı`;
      addOffice(
        { title: 'district_governor', unitType: 'district', unitId: district.id, label },
        ['', ...provinceNames].flatMap((prefix) =>
          [district.name, ...district.aliases].map((name) => `${prefix} ${name} Kaymakamı`),
        ),
      );
    }
  }
  return index;
}

function isOtherPost(post: string): boolean {
  const text = normalizeSearchText(post);
  return FORMER_POST_PATTERN.test(text) || (OTHER_TITLE_PATTERN.test(text) && !OFFICE_TITLE_PATTERN.test(text));
}

/** Close spellings, then the offices whose district name is in `post` under another province or with no title. */
function suggestOffices(index: OfficeIndex, post: string): string[] {
  const postKey = createPostKey(post);
  const titledKey = createPostKey(`${post} Kaymakamı`);
  const scoredOffices = [...index.officesByKey].flatMap(([key, offices]) => {
    // A cell with no title is all name, so the same number of edits would reach unrelated districts.
    const editCount = Math.min(distance(postKey, key), UNTITLED_EDIT_WEIGHT * distance(titledKey, key));
    const score = postKey.includes(key) || titledKey.includes(key) ? Math.min(editCount, 1.5) : editCount;
    return offices.map(({ label }) => ({ label, score }));
  });
  const bestScore = Math.min(...scoredOffices.map(({ score }) => score));
  const labels = scoredOffices
    .filter(({ score }) => score <= Math.min(bestScore + 1, MAX_SUGGESTION_DISTANCE))
    .sort((first, second) => first.score - second.score)
    .map(({ label }) => label);
  return [...new Set(labels)].slice(0, SUGGESTION_COUNT);
}

/** Only an exact match resolves. An unknown title is unresolved, because it may be a misspelt office. */
export function resolvePost(index: OfficeIndex, post: string): PostResolution {
  const [office, ...namesakes] = index.officesByKey.get(createPostKey(post)) ?? [];
  if (office && namesakes.length === 0) return { kind: 'office', office };
  if (office) return { kind: 'unresolved', suggestions: [office, ...namesakes].map(({ label }) => label) };
  if (isOtherPost(post)) return { kind: 'other' };
  if (createPostKey(post).endsWith('merkezkaymakami')) return { kind: 'centralDistrict' };
  return { kind: 'unresolved', suggestions: suggestOffices(index, post) };
}

export function isSameOffice(
  first: Pick<Office, 'title' | 'unitId'>,
  second: Pick<Office, 'title' | 'unitId'> | null,
): boolean {
  return first.title === second?.title && first.unitId === second.unitId;
}

export function getOfficeLabel(index: OfficeIndex, posting: Posting): string {
  return (
    index.offices.find((office) => isSameOffice(office, posting))?.label ?? `${posting.title} of ${posting.unitId}`
  );
}
