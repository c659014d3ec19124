import { openBundledDatabase } from '../../../../dev/testing/databases';
import { getRoutes, groupByFavourites, involvesUnit } from './appointmentFilters';
import { listDecreeAppointments, listDecrees, listPersonAppointments } from './queries';

const database = openBundledDatabase();

async function getAppointment(decreeId: string, rowNumber: number) {
  return (await listDecreeAppointments(database, decreeId))[rowNumber - 1]!;
}

it('lists the decrees newest first, with their rows counted by new post', async () => {
  expect(await listDecrees(database)).toMatchObject([
    { id: '2026-440', entryCounts: { governor: 0, district_governor: 121, deputy_governor: 20, other: 11 } },
    { id: '2026-398', entryCounts: { governor: 41, district_governor: 0, deputy_governor: 0, other: 18 } },
  ]);
});

it('locates a candidate at the governorship that the post names', async () => {
  const { previousPost } = await getAppointment('2026-440', 57);
  expect(previousPost).toMatchObject({ title: null, unit: { name: 'Düzce' } });
});

it('gives a ministry post no unit', async () => {
  const [appointment] = await listPersonAppointments(database, 'bulent-ay');
  expect([appointment?.previousPost.unit, appointment?.newPost?.unit]).toEqual([null, null]);
});

it('gives a row that only cancels the retained unit and no new post', async () => {
  expect(await getAppointment('2026-440', 21)).toMatchObject({
    previousPost: { unit: { name: 'Boztepe' } },
    newPost: null,
  });
});

it('marks an appointment that a later decree cancels', async () => {
  const editedDatabase = openBundledDatabase();
  await editedDatabase.executeScript(`
    INSERT INTO decrees VALUES ('2026-148', '2026/148', '2026-06-16', 'rg-2026-440', NULL);
    INSERT INTO decreeEntries VALUES ('2026-148-1', '2026-148', 1, 'abdulhamit-bayram', 'A', 'B', NULL, NULL, 0);`);
  const appointments = await listPersonAppointments(editedDatabase, 'abdulhamit-bayram');
  expect(appointments.map(({ isCancelledLater }) => isCancelledLater)).toEqual([false, true]);
});

it('counts a move between districts towards both provinces', async () => {
  const yildirimToPendik = await getAppointment('2026-440', 12);
  expect(['16', '34', '06'].map((id) => involvesUnit(yildirimToPendik, id))).toEqual([true, true, false]);
});

it('puts the rows of a favourite first and loses none', async () => {
  const groups = groupByFavourites(await listDecreeAppointments(database, '2026-398'), ['63']);
  expect(groups.map(({ name, appointments }) => [name, appointments.length])).toEqual([
    ['favourites', 2],
    ['others', 57],
  ]);
});

it('draws a line from the previous unit to the new one', async () => {
  expect(getRoutes([await getAppointment('2026-398', 15)]).moves).toEqual([{ fromUnitId: '38', toUnitId: '63' }]);
});

it("draws a candidate's line only in a short list", async () => {
  const candidates = (await listDecreeAppointments(database, '2026-440')).slice(56);
  expect([getRoutes(candidates).moves.length, getRoutes(candidates.slice(0, 3)).moves.length]).toEqual([0, 3]);
});
