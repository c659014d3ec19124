import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { Decree } from '@salname/dataset/records/decrees';
import type { LegalDocument } from '@salname/dataset/records/documents';
import { fullDate, webUrl } from '@salname/dataset/records/fields';
import type { Source } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

export interface DecreeCitation {
  number: string;
  /** The gazette's publication date. */
  date: string;
  sourceUrl?: string;
}

function findCitationProblem(dataset: Dataset, { number, date, sourceUrl }: DecreeCitation): string | null {
  if (!/^\d{4}\/[1-9]\d{0,5}$/.test(number)) return `--number "${number}": expected <year>/<number>, such as 2026/440`;
  if (!fullDate.safeParse(date).success) return `--date "${date}": expected a calendar date as YYYY-MM-DD`;
  if (sourceUrl !== undefined && !webUrl.safeParse(sourceUrl).success) {
    return `--source-url "${sourceUrl}": expected an http or https URL`;
  }
  // A decree signed in December can be published in January.
  const year = Number(number.slice(0, 4));
  if (!date.startsWith(`${year}-`) && !date.startsWith(`${year + 1}-01`)) {
    return `--date ${date} does not match the year of --number ${number}`;
  }
  const recordedDate =
    dataset.decrees.find((decree) => decree.number === number)?.date ?? findDocument(dataset, number)?.date;
  return recordedDate && !date.startsWith(recordedDate)
    ? `--date ${date}: the dataset dates decree ${number} ${recordedDate}`
    : null;
}

/** A gazette document lists several decrees in its `number`, as `2026/440, 441`. */
function findDocument(dataset: Dataset, number: string): LegalDocument | undefined {
  const [year, serial = ''] = number.split('/');
  return dataset.documents.find(
    (document) =>
      document.category === 'appointment_decision' &&
      document.duplicateOfId === null &&
      document.number?.startsWith(`${year}/`) &&
      document.number.slice(5).split(', ').includes(serial),
  );
}

/** Throws InvalidDataError for a malformed citation, or one that contradicts the dataset. */
export function createDecreeRecords(dataset: Dataset, citation: DecreeCitation): { decree: Decree; source: Source } {
  const problem = findCitationProblem(dataset, citation);
  if (problem) throw new InvalidDataError([problem]);

  const { number, date, sourceUrl } = citation;
  const id = number.replace('/', '-');
  const document = findDocument(dataset, number);
  const [year, month, day] = date.split('-');
  const source = dataset.sources.find((row) => row.id === `rg-${id}`) ?? {
    id: `rg-${id}`,
    title: `Atama Kararı ${number}, Resmî Gazete ${document?.gazetteNumber ?? `${day}.${month}.${year}`}`,
    url: `https://www.resmigazete.gov.tr/eskiler/${year}/${month}/${year}${month}${day}.pdf`,
    publisher: 'T.C. Resmî Gazete',
    date,
  };
  return {
    decree: { id, number, date, sourceId: source.id, documentId: document?.id ?? null },
    source: { ...source, url: sourceUrl ?? source.url },
  };
}
