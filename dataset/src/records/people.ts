import { z } from 'zod';

import { imageUrl, partialDate, partialDateOrUnknown, slug, text, unitId, unitType, webUrl } from './fields';

export const POSTING_TITLES = ['governor', 'deputy_governor', 'district_governor'] as const;

export const personSchema = z.object({
  id: slug,
  fullName: text,
  photoUrl: imageUrl.nullable(),
});

export const postingSchema = z.object({
  id: slug,
  personId: slug,
  title: z.enum(POSTING_TITLES),
  unitType,
  unitId,
  startDate: partialDateOrUnknown,
  /** Null means that the posting is current. */
  endDate: partialDateOrUnknown.nullable(),
  /** The date on which the source last confirmed the posting. */
  observedDate: partialDate.nullable(),
  sourceId: slug,
});

export const sourceSchema = z.object({
  id: slug,
  title: text,
  url: webUrl,
  publisher: text,
  date: partialDate.nullable(),
});

export type PostingTitle = (typeof POSTING_TITLES)[number];
export type Person = z.infer<typeof personSchema>;
export type Posting = z.infer<typeof postingSchema>;
export type Source = z.infer<typeof sourceSchema>;
