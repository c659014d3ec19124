import type { Decree } from '@salname/dataset/records/decrees';
import type { PostingTitle } from '@salname/dataset/records/people';
import type { SqlExecutor } from '@salname/dataset/sqlite/database';

import type { UnitNames } from '@/lib/formatter';

export type EntryKind = PostingTitle | 'other';

export interface DecreeSummary extends Decree {
  sourceTitle: string;
  sourceUrl: string;
  /** The number of rows by new post. `other` is ministry posts and cancellations. */
  entryCounts: Record<EntryKind, number>;
}

export interface Post {
  /** As printed in the decree. */
  text: string;
  /** Null for a post that is not a posting. */
  title: PostingTitle | null;
  /** Null for a ministry post. */
  unit: UnitNames | null;
}

export interface Appointment {
  id: string;
  decree: Pick<Decree, 'id' | 'number' | 'date'>;
  rowNumber: number;
  personId: string;
  fullName: string;
  photoUrl: string | null;
  previousPost: Post;
  /** Null for a row that only cancels an earlier appointment. */
  newPost: Post | null;
  isCancellation: boolean;
  isCancelledLater: boolean;
}

/** Newest first. */
export async function listDecrees(database: SqlExecutor): Promise<DecreeSummary[]> {
  const decrees = await database.query<Omit<DecreeSummary, 'entryCounts'>>(
    `SELECT decrees.*, sources.title AS sourceTitle, sources.url AS sourceUrl
     FROM decrees JOIN sources ON sources.id = decrees.sourceId
     ORDER BY decrees.date DESC, length(decrees.number) DESC, decrees.number DESC`,
  );
  const counts = await database.query<{ decreeId: string; kind: EntryKind; entryCount: number }>(
    `SELECT decreeId, coalesce(postings.title, 'other') AS kind, count(*) AS entryCount
     FROM decreeEntries LEFT JOIN postings ON postings.id = startedPostingId AND newPost <> previousPost
     GROUP BY decreeId, kind`,
  );
  return decrees.map((decree) => {
    const entryCounts = { governor: 0, deputy_governor: 0, district_governor: 0, other: 0 };
    for (const { decreeId, kind, entryCount } of counts) if (decreeId === decree.id) entryCounts[kind] = entryCount;
    return { ...decree, entryCounts };
  });
}

/** A post with no posting, such as `Düzce Valiliği Kaymakam Adayı`, is located at the governorship that it names. */
function buildPostSql(textColumn: 'previousPost' | 'newPost', postingIdColumn: string): string {
  return `(
    SELECT json_object('text', entry.${textColumn}, 'title', postings.title, 'unit', iif(provinces.id IS NULL, NULL,
      json_object('id', coalesce(districts.id, provinces.id), 'name', coalesce(districts.name, provinces.name),
        'provinceId', provinces.id, 'provinceName', provinces.name)))
    FROM (SELECT 1)
      LEFT JOIN postings ON postings.id = entry.${postingIdColumn}
      LEFT JOIN districts ON districts.id = postings.unitId
      LEFT JOIN provinces ON provinces.id = coalesce(districts.provinceId, postings.unitId,
        (SELECT named.id FROM provinces AS named WHERE instr(entry.${textColumn}, named.name || ' Vali') = 1))
  )`;
}

const APPOINTMENT_SQL = `
  SELECT entry.id, entry.rowNumber, entry.personId, entry.isCancellation, people.fullName, people.photoUrl,
    json_object('id', decrees.id, 'number', decrees.number, 'date', decrees.date) AS decree,
    ${buildPostSql('previousPost', 'endedPostingId')} AS previousPost,
    ${buildPostSql('newPost', 'startedPostingId')} AS newPost,
    EXISTS (
      SELECT 1 FROM decreeEntries AS later WHERE later.personId = entry.personId AND later.isCancellation
        AND instr(later.previousPost, ' ' || decrees.number || ' ')
    ) AS isCancelledLater
  FROM decreeEntries AS entry
    JOIN decrees ON decrees.id = entry.decreeId
    JOIN people ON people.id = entry.personId`;

type AppointmentRow = Pick<Appointment, 'id' | 'rowNumber' | 'personId' | 'fullName' | 'photoUrl'> &
  Record<'decree' | 'previousPost' | 'newPost', string> &
  Record<'isCancellation' | 'isCancelledLater', 0 | 1>;

function parseAppointment(row: AppointmentRow): Appointment {
  const previousPost: Post = JSON.parse(row.previousPost);
  const newPost: Post = JSON.parse(row.newPost);
  // A row that only cancels has one text in both columns, and its `startedPostingId` is the retained posting.
  const isCancellationOnly = row.isCancellation === 1 && previousPost.text === newPost.text;
  return {
    ...row,
    decree: JSON.parse(row.decree),
    previousPost: isCancellationOnly ? newPost : previousPost,
    newPost: isCancellationOnly ? null : newPost,
    isCancellation: row.isCancellation === 1,
    isCancelledLater: row.isCancelledLater === 1,
  };
}

export async function listDecreeAppointments(database: SqlExecutor, decreeId: string): Promise<Appointment[]> {
  const sql = `${APPOINTMENT_SQL} WHERE entry.decreeId = ? ORDER BY entry.rowNumber`;
  return (await database.query<AppointmentRow>(sql, [decreeId])).map(parseAppointment);
}

/** Newest first. */
export async function listPersonAppointments(database: SqlExecutor, personId: string): Promise<Appointment[]> {
  const sql = `${APPOINTMENT_SQL} WHERE entry.personId = ? ORDER BY decrees.date DESC`;
  return (await database.query<AppointmentRow>(sql, [personId])).map(parseAppointment);
}
