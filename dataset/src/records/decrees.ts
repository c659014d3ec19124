import { z } from 'zod';

import { fullDate, slug, text } from './fields';

export const decreeSchema = z.object({
  id: slug,
  number: text,
  date: fullDate,
  sourceId: slug,
  documentId: slug.nullable(),
});

/** One row of a decree's table. A ministry post has no posting, so either posting id can be null. */
export const decreeEntrySchema = z.object({
  id: slug,
  decreeId: slug,
  rowNumber: z.int().positive(),
  personId: slug,
  previousPost: text,
  newPost: text,
  endedPostingId: slug.nullable(),
  startedPostingId: slug.nullable(),
  isCancellation: z.boolean(),
});

export type Decree = z.infer<typeof decreeSchema>;
export type DecreeEntry = z.infer<typeof decreeEntrySchema>;
