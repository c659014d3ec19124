import { z } from 'zod';

import { fullDate, imageUrl, slug, text, unitId, webUrl } from './fields';

export const NEWS_CATEGORIES = [
  'appointment',
  'law',
  'decree',
  'regulation',
  'circular',
  'judiciary',
  'statistics',
  'boundary_change',
  'local_government',
  'meeting',
  'administration',
] as const;

export const newsSchema = z.object({
  id: slug,
  kind: z.enum(['news', 'article']),
  category: z.enum(NEWS_CATEGORIES),
  title: text,
  summary: text,
  /** Paragraphs separated by blank lines. */
  body: text,
  titleEn: text.nullable(),
  summaryEn: text.nullable(),
  bodyEn: text.nullable(),
  publishedAt: fullDate,
  sourceUrls: z.array(webUrl),
  unitIds: z.array(unitId),
  documentIds: z.array(slug),
  isModelWritten: z.boolean(),
  coverUrl: imageUrl.nullable(),
});

export type NewsItem = z.infer<typeof newsSchema>;
