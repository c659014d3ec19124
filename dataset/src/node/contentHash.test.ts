import { DISTRICT_GOVERNOR, GOVERNOR, SAMPLE_DATASET } from '../../../dev/testing/syncFixtures';
import { computeContentHash } from './contentHash';

const sampleHash = computeContentHash(SAMPLE_DATASET);

test('the hash ignores the order of rows and of properties', () => {
  const { id, fullName, photoUrl } = GOVERNOR;
  const people = [DISTRICT_GOVERNOR, { photoUrl, fullName, id }];
  expect(computeContentHash({ ...SAMPLE_DATASET, people })).toBe(sampleHash);
});

test('the hash changes with any value', () => {
  const people = [{ ...GOVERNOR, fullName: 'Deniz Ornek' }, DISTRICT_GOVERNOR];
  expect(computeContentHash({ ...SAMPLE_DATASET, people })).not.toBe(sampleHash);
});
