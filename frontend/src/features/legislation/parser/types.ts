/**
 * `flow`: blank lines separate paragraphs, and a single line break means nothing.
 * `page`: the lines of a printed page, with hyphenation and footnotes at each page's end.
 */
export type Layout = 'flow' | 'page';

export interface SourceLine {
  text: string;
  followsBlankLine: boolean;
}

/**
 * `division`: a part or chapter heading. `subheading`: a heading above several articles.
 * `appendix`: an annex or an amendment table. `text`: paragraphs under no heading.
 */
export type SectionKind = 'text' | 'division' | 'subheading' | 'article' | 'appendix';

export interface Section {
  kind: SectionKind;
  /** The heading as printed, without its dash: `Geçici Madde 3`, `İKİNCİ BÖLÜM`. */
  label: string | null;
  title: string | null;
  /** The `article` route parameters that open this section: `11`, `11/A`, `ek-2`. A range has several. */
  articleKeys: string[];
  /** Where the number alone is ambiguous: the amending act that the article belongs to, or its chapter. */
  origin: string | null;
  paragraphs: string[];
  /** Each starts with its mark, such as `[4]`. */
  footnotes: string[];
}
