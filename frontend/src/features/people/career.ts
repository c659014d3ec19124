import { isKnownDate, splitPartialDate } from '@salname/dataset/partialDate';
import type { Person, Posting } from '@salname/dataset/records/people';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { readRecord } from '@salname/dataset/sqlite/rowReader';
import { intervalToDuration } from 'date-fns/intervalToDuration';

import { listPersonPostings, listUnitPostings, type PostingDetail } from '@/database/postings';

export interface CareerStep {
  posting: PostingDetail;
  predecessor: PostingDetail | null;
  successor: PostingDetail | null;
}

export interface Career {
  person: Person;
  /** Newest first. */
  steps: CareerStep[];
}

const FULL_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Two holders meet only on a known day: a shared year or month leaves room for someone between. */
export function isHandover(earlier: Posting, later: Posting): boolean {
  return (
    earlier.personId !== later.personId &&
    earlier.title === later.title &&
    later.title !== 'deputy_governor' &&
    earlier.endDate === later.startDate &&
    later.startDate.length === FULL_DATE_LENGTH
  );
}

async function getCareerStep(database: SqlExecutor, posting: PostingDetail): Promise<CareerStep> {
  const unitPostings = await listUnitPostings(database, posting.unitId);
  return {
    posting,
    predecessor: unitPostings.find((other) => isHandover(other, posting)) ?? null,
    successor: unitPostings.find((other) => isHandover(posting, other)) ?? null,
  };
}

export async function getCareer(database: SqlExecutor, personId: string): Promise<Career | null> {
  const [person, postings] = await Promise.all([
    readRecord(database, 'people', personId),
    listPersonPostings(database, personId),
  ]);
  return person && { person, steps: await Promise.all(postings.map((posting) => getCareerStep(database, posting))) };
}

export interface Tenure {
  years: number;
  months: number;
  days: number;
  /** True when a date lacks its day. */
  isApproximate: boolean;
}

/** Time in post at the coarser precision of its two dates; null when that says nothing. */
export function computeTenure(
  { startDate, endDate }: Pick<Posting, 'startDate' | 'endDate'>,
  today: string,
): Tenure | null {
  const lastDate = endDate ?? today;
  if (!isKnownDate(startDate) || !isKnownDate(lastDate)) return null;
  const length = Math.min(startDate.length, lastDate.length);
  const [start, end] = [startDate, lastDate].map((date) => {
    const { year, month = 1, day = 1 } = splitPartialDate(date.slice(0, length));
    return new Date(year, month - 1, day, 12);
  }) as [Date, Date];
  if (end <= start) return null;
  const { years = 0, months = 0, days = 0 } = intervalToDuration({ start, end });
  return { years, months, days, isApproximate: length < FULL_DATE_LENGTH };
}

/** Moves between consecutive dated postings, oldest first. An undated posting has no place in the order. */
export function listMoves(postings: Posting[]): { fromUnitId: string; toUnitId: string }[] {
  const unitIds = postings
    .filter(({ startDate, endDate }) => startDate !== 'unknown' || endDate !== 'unknown')
    .map(({ unitId }) => unitId)
    .reverse();
  return unitIds.slice(1).map((toUnitId, index) => ({ fromUnitId: unitIds[index] as string, toUnitId }));
}
