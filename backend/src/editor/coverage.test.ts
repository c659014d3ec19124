import type { Posting } from '@salname/dataset/records/people';

import { GEREDE, GOVERNOR_POSTING, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { findCoverageGaps } from './coverage';

const districts = SAMPLE_DATASET.districts.filter((district) => district.isCentral || district === GEREDE);

function findGaps(posting: Partial<Posting>) {
  return findCoverageGaps(
    { ...SAMPLE_DATASET, districts, postings: [{ ...GOVERNOR_POSTING, ...posting }] },
    '2027-01-11',
  );
}

test('a district without a holder is listed, but not a central one', () => {
  expect(findGaps({}).unitsWithoutHolder).toEqual([`${GEREDE.id} Gerede, Bolu`]);
});

test.each<[string, Partial<Posting>]>([
  ['a former governor', { endDate: 'unknown' }],
  ['a deputy governor', { title: 'deputy_governor' }],
])('%s does not hold the province', (_name, posting) => {
  expect(findGaps(posting).unitsWithoutHolder).toContain('14 Bolu');
});

test('a holder last confirmed over a year ago is listed', () => {
  expect(findGaps({ observedDate: '2026-01-10' }).unconfirmedHolders).toEqual([
    '14 Bolu: Deniz Örnek, governor (deniz-ornek-14), confirmed 2026-01-10',
  ]);
});

test('a holder with no date is listed', () => {
  expect(findGaps({ startDate: 'unknown' }).unconfirmedHolders).toEqual([expect.stringContaining('no date')]);
});

test.each<[string, Partial<Posting>]>([
  ['an observation', { observedDate: '2026-01-11' }],
  ['an appointment', { startDate: '2026-06' }],
])('%s within the year confirms a holder', (_name, posting) => {
  expect(findGaps(posting).unconfirmedHolders).toEqual([]);
});
