/** The columns that the row writer derives for each searchable record, so that SQLite alone can index it. */
import type { LegalDocument } from '../records/documents';
import type { District, Province } from '../records/units';
import type { AnyRecord, RecordOf, TableName } from '../tables';
import { normalizeSearchText } from '../text/normalize';
import { hashRecordId } from './entryKey';
import { createNameKey } from './nameKey';

export type SearchableTable = 'provinces' | 'districts' | 'people' | 'institutions' | 'documents' | 'news';

export const SEARCH_COLUMN_DEFINITIONS = [
  'filterText TEXT NOT NULL',
  'aliasWords TEXT NOT NULL',
  'nameKeys TEXT NOT NULL',
  'contextWords TEXT NOT NULL',
  'idHash INTEGER NOT NULL',
];

/** All normalized. */
interface RecordText {
  name: string;
  aliases?: string[];
  /** Other ways to write the whole name, which add no searchable words: a plate code or a citation. */
  variants?: string[];
  /** Words that narrow a search. */
  context?: string;
}

/** A longer name is specific enough as a phrase, and its key would only enlarge the index. */
const MAX_KEYED_NAME_LENGTH = 80;
const CONSTITUTION_ID = 'anayasa-2709';
const CONSTITUTION_ALIASES = ['anayasa', 't c anayasasi', '1982 anayasasi'];
const LAW_TITLE_SUFFIX = ' kanunu';

function createUnitText({ name, aliases }: Province | District): RecordText {
  return { name: normalizeSearchText(name), aliases: aliases.map(normalizeSearchText) };
}

function listCitations(number: string, { docType, category }: LegalDocument): string[] {
  if (docType === 'law') return [number, `${number} kanun`];
  if (docType === 'presidential_decree') return [number, `${number} kararname`];
  return category === 'circular' ? [number, `genelge ${number}`] : [number];
}

function createDocumentText(document: LegalDocument): RecordText {
  const name = normalizeSearchText(document.title);
  const number = normalizeSearchText(document.number ?? '');
  const variants = number ? listCitations(number, document) : [];
  if (name.endsWith(LAW_TITLE_SUFFIX)) variants.push(name.slice(0, -LAW_TITLE_SUFFIX.length));
  const aliases = document.id === CONSTITUTION_ID ? CONSTITUTION_ALIASES : undefined;
  return { name, aliases, variants, context: number && `${number} sayili` };
}

const TEXT_FACTORIES: { [Table in SearchableTable]: (record: RecordOf<Table>) => RecordText } = {
  provinces: (province) => ({ ...createUnitText(province), variants: [province.id], context: province.id }),
  districts: createUnitText,
  people: ({ fullName }) => ({ name: normalizeSearchText(fullName) }),
  institutions: ({ nameTr }) => ({ name: normalizeSearchText(nameTr) }),
  documents: createDocumentText,
  news: ({ title, titleEn, summary, summaryEn }) => ({
    name: normalizeSearchText(title),
    aliases: [normalizeSearchText(titleEn ?? '')],
    context: normalizeSearchText(`${summary} ${summaryEn ?? ''}`),
  }),
};

export function isSearchableTable(table: TableName): table is SearchableTable {
  return Object.hasOwn(TEXT_FACTORIES, table);
}

function listNameKeys({ name, aliases, variants }: RecordText): string[] {
  const nameKeys: string[] = [];
  function addNameKey(wholeName: string): void {
    if (wholeName !== '' && wholeName.length <= MAX_KEYED_NAME_LENGTH) nameKeys.push(createNameKey(wholeName));
  }
  addNameKey(name);
  aliases?.forEach(addNameKey);
  variants?.forEach(addNameKey);
  return nameKeys;
}

/** Returns one value for each of `SEARCH_COLUMN_DEFINITIONS`. */
export function createSearchValues(table: SearchableTable, record: AnyRecord): (string | number | string[])[] {
  const text = TEXT_FACTORIES[table](record as never);
  const aliasWords = text.aliases?.join(' ') ?? '';
  return [text.name, aliasWords, listNameKeys(text), text.context ?? '', hashRecordId(record.id as string)];
}
