import { normalizeSearchText } from '../text/normalize';
import type { SearchGroup } from './groups';
import { createNameKey } from './nameKey';

export interface EntryFields {
  name: string;
  aliases: string;
  codes: string;
  context: string;
}

/** The normalized text of the FTS columns. */
export interface EntryText {
  /** The words of the name and its aliases, followed by a name key for each whole name. */
  name: string;
  context: string;
}

/** A longer name is specific enough as a phrase, and its key would only enlarge the index. */
const MAX_KEYED_NAME_LENGTH = 80;
const LAW_TITLE_SUFFIX = ' kanunu';

function normalizeNames(names: string): string[] {
  return names === '' ? [] : names.split(';').map(normalizeSearchText).filter(Boolean);
}

/** Other ways to write an entry's whole name, which add no searchable words. */
function listNameVariants(group: SearchGroup, { codes, context }: EntryFields, names: string[]): string[] {
  if (group === 'districts') {
    return normalizeNames(context).flatMap((province) =>
      names.flatMap((name) => [`${province} ${name}`, `${name} ${province}`]),
    );
  }
  const variants = normalizeNames(codes);
  const title = names[0];
  if (group === 'legislation' && title?.endsWith(LAW_TITLE_SUFFIX)) {
    variants.push(title.slice(0, -LAW_TITLE_SUFFIX.length));
  }
  return variants;
}

function appendNameKey(text: string, name: string): string {
  return name.length <= MAX_KEYED_NAME_LENGTH ? `${text} ${createNameKey(name)}` : text;
}

export function createEntryText(group: SearchGroup, fields: EntryFields): EntryText {
  const name = normalizeSearchText(fields.name);
  const names = fields.aliases === '' ? [name] : [name, ...normalizeNames(fields.aliases)];
  const keyedText = names.reduce(appendNameKey, names.join(' '));
  return {
    name: listNameVariants(group, fields, names).reduce(appendNameKey, keyedText),
    context: normalizeSearchText(fields.context),
  };
}
