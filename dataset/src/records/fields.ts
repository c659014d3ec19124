import { z } from 'zod';

import { isPartialDate } from '../partialDate';

export const slug = z
  .string()
  .max(120)
  .regex(/^[a-z0-9][a-z0-9-]*$/, 'Expected lower-case ASCII letters, digits and hyphens');
export const provinceId = z.string().regex(/^\d{2}$/, 'Expected a two-digit plate code');
export const districtId = z.string().regex(/^\d{4}$/, 'Expected a four-digit TÜİK code');
export const unitId = z.string().regex(/^(\d{2}|\d{4})$/, 'Expected a plate code or a TÜİK code');
export const unitType = z.enum(['province', 'district']);

export const text = z.string().min(1);
export const count = z.int().nonnegative();
export const year = z.int().min(1900).max(2200);
export const sha256 = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a SHA-256 digest in hex');
export const webUrl = z.string().regex(/^https?:\/\/\S+$/, 'Expected an http or https URL');

/** An absolute HTTPS URL, or the path of an image that the backend serves. */
export const imageUrl = z
  .string()
  .regex(/^(https:\/\/\S+|\/images\/[0-9a-f]{64})$/, 'Expected an https URL or /images/<sha256>');

export const partialDate = z.string().refine(isPartialDate, 'Expected a calendar date as YYYY, YYYY-MM or YYYY-MM-DD');
export const fullDate = partialDate.length(10, 'Expected a calendar date as YYYY-MM-DD');
export const partialDateOrUnknown = z
  .string()
  .refine(
    (value) => value === 'unknown' || isPartialDate(value),
    'Expected "unknown" or a calendar date as YYYY, YYYY-MM or YYYY-MM-DD',
  );
