import { isPartialDate } from '@salname/dataset/partialDate';

export interface CancellationClause {
  /** The post that the person held when the cancelled decree appeared. */
  heldPost: string;
  cancelledPost: string;
  decreeNumber: string;
  decreeDate: string;
}

const CANCELLATION_PATTERN =
  /^(.+?) iken,? (\d{1,2})[./](\d{1,2})[./](\d{4}) tarihli ve (\d{4}\/\d+) sayılı .*?Karar\S* ile (.+?) atanmasına .*iptal/iu;

/** Parses `<post> iken, <date> tarihli ve <number> sayılı Karar ile <post> atanmasına … iptal …`. */
export function parseCancellation(cell: string): CancellationClause | null {
  const match = CANCELLATION_PATTERN.exec(cell);
  if (!match) return null;
  const [, heldPost = '', day = '', month = '', year = '', decreeNumber = '', cancelledPost = ''] = match;
  const decreeDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isPartialDate(decreeDate) ? { heldPost, cancelledPost, decreeNumber, decreeDate } : null;
}
