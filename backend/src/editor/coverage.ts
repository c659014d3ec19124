import { comparePartialDates, isKnownDate } from '@salname/dataset/partialDate';
import type { Posting } from '@salname/dataset/records/people';
import type { Dataset } from '@salname/dataset/tables';

export interface Coverage {
  unitsWithoutHolder: string[];
  unconfirmedHolders: string[];
}

/** The appointment itself confirms a holder, as does a later observation. */
function getConfirmationDate({ startDate, observedDate }: Posting): string | undefined {
  return [startDate, observedDate].filter(isKnownDate).sort().at(-1);
}

/** Returns one report line for each gap. A central district has no governor, so it is never a gap. */
export function findCoverageGaps(dataset: Dataset, today: string): Coverage {
  const provinceNames = new Map(dataset.provinces.map(({ id, name }) => [id, name]));
  const unitLabels = new Map([
    ...dataset.provinces.map(({ id, name }) => [id, `${id} ${name}`] as const),
    ...dataset.districts
      .filter(({ isCentral }) => !isCentral)
      .map(({ id, name, provinceId }) => [id, `${id} ${name}, ${provinceNames.get(provinceId)}`] as const),
  ]);
  const personNames = new Map(dataset.people.map(({ id, fullName }) => [id, fullName]));

  const currentPostings = dataset.postings.filter(({ endDate }) => endDate === null);
  const heldUnitIds = new Set(
    currentPostings.filter(({ title }) => title !== 'deputy_governor').map(({ unitId }) => unitId),
  );
  const yearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4)}`;

  return {
    unitsWithoutHolder: [...unitLabels]
      .filter(([id]) => !heldUnitIds.has(id))
      .map(([, label]) => label)
      .sort(),
    unconfirmedHolders: currentPostings
      .flatMap((posting) => {
        const date = getConfirmationDate(posting);
        if (date !== undefined && comparePartialDates(date, yearAgo) >= 0) return [];
        const holder = `${personNames.get(posting.personId)}, ${posting.title} (${posting.id})`;
        return `${unitLabels.get(posting.unitId)}: ${holder}, ${date ? `confirmed ${date}` : 'no date'}`;
      })
      .sort(),
  };
}
