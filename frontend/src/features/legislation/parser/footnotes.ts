import { forEachInSlices } from '../timeSlices';
import { matchArticleHeading } from './headings';
import { FOOTNOTE_MARK_PATTERN, LOWER_CASE, UPPER_CASE } from './patterns';
import type { Section, SourceLine } from './types';

/** The mark of a page footnote is at most this many lines above it. */
const PAGE_LINE_COUNT = 70;
const MAX_NUMBER_GAP = 12;

const PAGE_FOOTNOTE_START_PATTERN = new RegExp(`^(\\d{1,3}) (?=[${UPPER_CASE}“]|\\d+[/.]\\d+[/.]\\d{4})`);
const SOURCE_CITATION_PATTERN = /^\d+ (?:\d+[/.]\d+[/.]\d{4} tarih|Anayasa Mahkemesi|Bu )/;
const PAGE_FOOTNOTE_END_PATTERN = /(?:(?:[td][ıiuü]r|bakınız|girer)\.[”)]?|m[ıi]şt[ıi]r)$/;
const PAGE_FOOTNOTE_CONTINUATION_PATTERN = /^(?:Bu [Kk]arar|Daha sonra|Söz konusu|Anılan|Ancak, (?:bu|söz|anılan))/;

export interface SeparatedLines {
  bodyLines: SourceLine[];
  /** By number. Each starts with its mark. */
  footnotes: Map<number, string>;
}

/** Separates the `[1] …`, `[2] …` list that ends a text in flow layout. */
export async function separateEndnotes(lines: SourceLine[]): Promise<SeparatedLines> {
  const footnotes = new Map<number, string>();
  const startIndex = lines.findLastIndex((line) => line.followsBlankLine && line.text.startsWith('[1]'));
  const bodyLines = lines.slice(0, Math.max(startIndex, 0));
  if (!bodyLines.some((line) => line.text.includes('[1]'))) return { bodyLines: lines, footnotes };

  let number = 0;
  await forEachInSlices(lines.slice(startIndex), (line) => {
    const { text } = line;
    const markedNumber = Number(/^\[(\d{1,3})\]/.exec(text)?.[1]);
    if (markedNumber > number) {
      number = markedNumber;
      footnotes.set(number, text);
    } else if (text.startsWith('|')) {
      bodyLines.push(line);
    } else {
      footnotes.set(number, `${footnotes.get(number)} ${text}`);
    }
  });

  // A second reference to a footnote is a bare number on the line after a sentence or an item.
  await forEachInSlices(bodyLines, (line, index) => {
    if (line.followsBlankLine || !footnotes.has(Number(line.text)) || !/^\d+$/.test(line.text)) return;
    const isParagraphEnd = bodyLines[index + 1]?.followsBlankLine ?? true;
    if (isParagraphEnd && /(?:[a-zçğıöşü][.,;]|\.\))$/.test(bodyLines[index - 1]?.text ?? ''))
      line.text = `[${line.text}]`;
  });
  return { bodyLines, footnotes };
}

/** Rewrites the superscript that extraction attached to a word, as in `kurulur.12`, to `kurulur.[12]`. */
function bracketPageMark(bodyLines: SourceLine[], number: number): boolean {
  const wordEnd = `[${LOWER_CASE}${UPPER_CASE})”…][.,;:]?`;
  const attachedPattern = new RegExp(`(${wordEnd}|\\] ?)${number}(?= |$|${number + 1})`);
  // After a space, only at the end of a sentence or a title: a wrapped `Kanunun 45` continues with `inci maddesi`.
  const spacedPattern = new RegExp(
    `([${LOWER_CASE}]\\.|^[^,]* — [^,]*[${LOWER_CASE}]) ${number}(?=$| ?${number + 1}$)`,
  );
  const pageLines = bodyLines.slice(-PAGE_LINE_COUNT).reverse();
  for (const pattern of [attachedPattern, spacedPattern]) {
    const line = pageLines.find(({ text }) => pattern.test(text));
    if (!line) continue;
    line.text = line.text.replace(pattern, `$1[${number}]`);
    return true;
  }
  return false;
}

/** Separates the numbered footnotes at each page's end, which interrupt the body in mid-sentence. */
export async function separatePageFootnotes(lines: SourceLine[]): Promise<SeparatedLines> {
  const bodyLines: SourceLine[] = [];
  const footnotes = new Map<number, string>();
  let lastNumber = 0;
  let isInFootnote = false;

  function startFootnote(text: string): boolean {
    const number = Number(PAGE_FOOTNOTE_START_PATTERN.exec(text)?.[1]);
    if (!number || footnotes.has(number)) return false;
    const citesSource = SOURCE_CITATION_PATTERN.test(text);
    if (!citesSource && !(number === lastNumber + 1 && /tarih|[Ss]ayılı|bakınız/.test(text))) return false;
    const hasMark = bracketPageMark(bodyLines, number);
    if (!hasMark && !(citesSource && Math.abs(number - lastNumber) <= MAX_NUMBER_GAP)) return false;
    footnotes.set(number, text.replace(/^\d+/, '[$&]'));
    lastNumber = number;
    return true;
  }

  function continuesFootnote({ text, followsBlankLine }: SourceLine): boolean {
    if (followsBlankLine || matchArticleHeading(text)?.dash || /^\S{1,2}\) [A-ZÇİÖŞÜ(]/.test(text)) return false;
    return (
      !PAGE_FOOTNOTE_END_PATTERN.test(footnotes.get(lastNumber) ?? '') || PAGE_FOOTNOTE_CONTINUATION_PATTERN.test(text)
    );
  }

  await forEachInSlices(lines, (line) => {
    if (startFootnote(line.text)) {
      isInFootnote = true;
    } else if (isInFootnote && continuesFootnote(line)) {
      footnotes.set(lastNumber, `${footnotes.get(lastNumber)} ${line.text}`);
    } else {
      // A blank line after a footnote is the page break, not a paragraph break.
      bodyLines.push(isInFootnote ? { text: line.text, followsBlankLine: false } : line);
      isInFootnote = false;
    }
  });
  return { bodyLines, footnotes };
}

/** Adds each footnote to every section that has its mark, and returns those that no section refers to. */
export async function attachFootnotes(sections: Section[], footnotes: Map<number, string>): Promise<string[]> {
  const unreferencedFootnotes = new Map(footnotes);
  await forEachInSlices(sections, (section) => {
    const text = [section.title, section.label, ...section.paragraphs].join(' ');
    for (const [, digits] of text.matchAll(FOOTNOTE_MARK_PATTERN)) {
      const footnote = footnotes.get(Number(digits));
      if (footnote && !section.footnotes.includes(footnote)) section.footnotes.push(footnote);
      unreferencedFootnotes.delete(Number(digits));
    }
  });
  return [...unreferencedFootnotes.values()];
}
