import { writeDelta } from '@salname/dataset/sqlite/rowWriter';

import { openBundledDatabase } from '../../../dev/testing/databases';
import { createDelta } from '../../../dev/testing/syncFixtures';
import { getUnitOffice, listPersonPostings } from './postings';
import { getUnit, listUnits } from './units';

let database;
beforeEach(() => {
  database = openBundledDatabase();
});
afterEach(() => database.close());

async function getOffice(unitId) {
  return getUnitOffice(database, await getUnit(database, unitId));
}

async function addCurrentGovernorOfBursa(startDate) {
  const people = { changed: [{ id: 'deneme-kisi', fullName: 'Deneme Kişi', photoUrl: null }] };
  await writeDelta(database, createDelta(1, 1, { people }));
  await database.query(
    "INSERT INTO postings VALUES ('fixture', 'deneme-kisi', 'governor', 'province', '16', ?, NULL, NULL, 'rg-2026-398')",
    [startDate],
  );
}

test('provinces are listed in Turkish alphabetical order', async () => {
  const expectedNames = ['Çorum', 'Denizli', 'Iğdır', 'Isparta', 'İstanbul', 'İzmir', 'Sivas', 'Şırnak', 'Zonguldak'];
  const names = (await listUnits(database, 'province')).map(({ name }) => name);
  expect(names.filter((name) => expectedNames.includes(name))).toEqual(expectedNames);
});

test('a current posting with an unknown start is first in the timeline', async () => {
  const postings = await listPersonPostings(database, 'kemal-kizilkaya');
  expect(postings.length).toBeGreaterThan(1);
  expect(postings[0]).toMatchObject({ startDate: 'unknown', endDate: null });
});

test('of two current governors, the one with the latest start is the holder', async () => {
  await addCurrentGovernorOfBursa('2026-12');
  expect((await getOffice('16')).holder.fullName).toBe('Deneme Kişi');
});

test('an unknown start loses a conflict between holders', async () => {
  await addCurrentGovernorOfBursa('unknown');
  expect((await getOffice('16')).holder.fullName).toBe('Erol Ayyıldız');
});
