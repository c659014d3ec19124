import { comparePostings } from '@salname/dataset/postingOrder';
import type { Person } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

import type { DecreeRow } from './decreeTable';
import { getOfficeLabel, isSameOffice, type OfficeIndex } from './offices';
import { isSameName, isSimilarName } from './personName';
import type { RowPosts } from './resolvePosts';
import { RowProblem } from './rowProblem';

export const NEW_PERSON_CHOICE = 'new';

export type NamedRow = DecreeRow & RowPosts & { fullName: string };

/** True when the person's record has one of the row's posts, which tells them from a namesake. */
function hasMatchingPost(dataset: Dataset, person: Person, row: NamedRow): boolean {
  const offices = [row.previousOffice, row.newOffice, row.cancellation?.office ?? null];
  return (
    dataset.postings.some(
      (posting) => posting.personId === person.id && offices.some((office) => isSameOffice(posting, office)),
    ) ||
    dataset.decreeEntries.some(
      (entry) =>
        entry.personId === person.id &&
        (isSameName(entry.newPost, row.previousPost) || isSameName(entry.previousPost, row.newPost)),
    )
  );
}

function findLatestPost(dataset: Dataset, index: OfficeIndex, person: Person): string | null {
  const [posting] = dataset.postings.filter((row) => row.personId === person.id).sort(comparePostings);
  if (posting) return `${getOfficeLabel(index, posting)}, ${posting.startDate} to ${posting.endDate ?? 'present'}`;
  return dataset.decreeEntries.findLast((entry) => entry.personId === person.id)?.newPost ?? null;
}

/** Returns the recorded person that the row names, or null for a new one. `choice` is the editor's `--person` value. */
export function resolvePerson(dataset: Dataset, index: OfficeIndex, row: NamedRow, choice?: string): Person | null {
  if (choice === NEW_PERSON_CHOICE) return null;
  if (choice !== undefined) {
    const chosenPerson = dataset.people.find((person) => person.id === choice);
    if (chosenPerson) return chosenPerson;
    throw new RowProblem(`No person has the id "${choice}"`, [`Correct --person ${row.rowNumber}=${choice}`]);
  }

  const namesakes = dataset.people.filter((person) => isSameName(person.fullName, row.fullName));
  const matches = namesakes.filter((person) => hasMatchingPost(dataset, person, row));
  if (matches.length === 1) return matches[0] as Person;

  const similarPeople = dataset.people.filter(
    (person) => isSimilarName(person.fullName, row.fullName) && hasMatchingPost(dataset, person, row),
  );
  const [candidate, ...otherCandidates] = [...new Set([...namesakes, ...similarPeople])];
  if (!candidate) return null;
  // A person with no post on record is only a name, so no other career can be merged by mistake.
  if (otherCandidates.length === 0 && findLatestPost(dataset, index, candidate) === null) return candidate;

  throw new RowProblem(`${row.fullName} may be a person on record or someone else with a similar name`, [
    ...[candidate, ...otherCandidates].map(
      (person) =>
        `--person ${row.rowNumber}=${person.id} for ${person.fullName} (${findLatestPost(dataset, index, person) ?? 'no post on record'})`,
    ),
    `--person ${row.rowNumber}=${NEW_PERSON_CHOICE} for a different person`,
  ]);
}
