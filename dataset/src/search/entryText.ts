import { normalizeSearchText } from '../text/normalize';
import type { SearchGroup } from './groups';
import { createNameKey } from './nameKey';

export interface EntryFields {
  group: SearchGroup;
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

const LAW_TITLE_SUFFIX = ' kanunu';

function normalizeNames(names: string): string[] {
  return names === '' ? [] : names.split(';').map(normalizeSearchText).filter(Boolean);
}

/** Other ways to write an entry's whole name, which add no searchable words. */
function listNameVariants({ group, codes, context }: EntryFields, names: string[]): string[] {
  if (group === 'districts') {
    return normalizeNames(context).flatMap((province) =>
      names.flatMap((name) => [`${province} ${name}`, `${name} ${province}`]),
    );
  }
  const variants = normalizeNames(codes);
  const [title] = names;
  if (group === 'legislation' && title?.endsWith(LAW_TITLE_SUFFIX)) {
    variants.push(title.slice(0, -LAW_TITLE_SUFFIX.length));
  }
  return variants;
}

export function createEntryText(fields: EntryFields): EntryText {
  const names = [normalizeSearchText(fields.name), ...normalizeNames(fields.aliases)];
  const keys = names.concat(listNameVariants(fields, names)).map(createNameKey);
  return { name: names.concat(keys).join(' '), context: normalizeSearchText(fields.context) };
}
