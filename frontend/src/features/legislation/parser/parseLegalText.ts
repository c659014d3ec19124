import type { LegalDocument } from '@salname/dataset/records/documents';

import { forEachInSlices } from '../timeSlices';
import { attachFootnotes, separateEndnotes, separatePageFootnotes } from './footnotes';
import { joinParagraphs } from './paragraphs';
import { removeFootnoteMarks } from './patterns';
import { createSection, groupSections } from './sections';
import type { Layout, Section, SourceLine } from './types';

export type TextTraits = Pick<LegalDocument, 'textQuality' | 'category'>;

function getLayout({ textQuality }: TextTraits): Layout {
  return textQuality === 'pdf_text' || textQuality === 'pdf_text_restructured' || textQuality === 'ocr'
    ? 'page'
    : 'flow';
}

async function splitLines(text: string): Promise<SourceLine[]> {
  const lines: SourceLine[] = [];
  let followsBlankLine = true;
  await forEachInSlices(text.split('\n'), (rawLine) => {
    const lineText = rawLine.replace(/\s{2,}|[^\S ]/g, ' ').trim();
    if (lineText) lines.push({ text: lineText, followsBlankLine });
    followsBlankLine = !lineText;
  });
  return lines;
}

/** A decree can restart its provisional articles in each chapter, so their citations need the chapter. */
function qualifyRepeatedArticles(sections: Section[]): void {
  const keyCounts = new Map<string, number>();
  for (const key of sections.flatMap(({ articleKeys }) => articleKeys))
    keyCounts.set(key, (keyCounts.get(key) ?? 0) + 1);
  let divisionName: string | null = null;
  for (const section of sections) {
    if (section.kind === 'division')
      divisionName = removeFootnoteMarks(`${section.label} ${section.title ?? ''}`.trim());
    if (section.articleKeys.some((key) => keyCounts.get(key) !== 1)) section.origin = divisionName;
  }
}

/** Drops only layout: white space, rules, end-of-line hyphens and the dash after an article's number. */
export async function parseLegalText(text: string, traits: TextTraits): Promise<Section[]> {
  const layout = getLayout(traits);
  const lines = await splitLines(text);
  const { bodyLines, footnotes } = await (layout === 'flow' ? separateEndnotes(lines) : separatePageFootnotes(lines));
  const isRuling = traits.category === 'court_decision' || traits.category === 'audit_decision';
  const sections = await groupSections(await joinParagraphs(bodyLines, layout), layout, !isRuling);
  qualifyRepeatedArticles(sections);
  const unreferencedFootnotes = await attachFootnotes(sections, footnotes);
  if (unreferencedFootnotes.length > 0) sections.push(createSection('text', { footnotes: unreferencedFootnotes }));
  return sections;
}
