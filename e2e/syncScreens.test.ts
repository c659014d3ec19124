import { readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import type { Page } from 'playwright-core';

import { GEREDE } from '../dev/testing/syncFixtures';
import { startTestPublisher } from '../dev/testing/testPublisher';
import { type PageOptions, type Preview, startPreview } from './lib/preview';

const { dataset } = readDataDirectory(DATA_DIRECTORY);

const NEW_NAME = 'Işıkören';
const NEW_DISTRICT = { ...GEREDE, id: '9001', name: 'Örnekova' };
const renamedDistrictPosting = dataset.postings.find((row) => row.title === 'district_governor' && !row.endDate)!;
/** A current governor who is tied to the province by this posting only. */
const removedPosting = dataset.postings.find(
  ({ id, title, endDate, personId }) =>
    title === 'governor' &&
    endDate === null &&
    dataset.postings.every((other) => other.id === id || other.personId !== personId) &&
    dataset.decreeEntries.every((entry) => entry.personId !== personId),
)!;

let publisher: Awaited<ReturnType<typeof startTestPublisher>>;
let preview: Preview;
let page: Page;

beforeAll(async () => {
  [publisher, preview] = await Promise.all([startTestPublisher(dataset), startPreview()]);
  const districts = dataset.districts.map((row) =>
    row.id === renamedDistrictPosting.unitId ? { ...row, name: NEW_NAME } : row,
  );
  const postings = dataset.postings.filter((row) => row !== removedPosting);
  await publisher.publish({ ...dataset, districts: [...districts, NEW_DISTRICT], postings });
});
afterEach(() => page.context().close());
afterAll(() => Promise.all([preview.close(), publisher.stop()]));

/** Opens `route` on the bundled data. The launch's sync waits until the returned function is called. */
async function openBeforeSync(route: string, stores?: PageOptions['stores']) {
  let resumeSync = () => {};
  const gate = new Promise<void>((resolve) => (resumeSync = resolve));
  page = await preview.openPage(route, {
    language: 'en',
    apiUrl: publisher.api.baseUrl!,
    stores,
    beforeLoad: (newPage) => newPage.route('**/delta/**', (request) => gate.then(() => request.continue())),
  });
  return resumeSync;
}

async function openAndSync(route: string, stores?: PageOptions['stores']) {
  (await openBeforeSync(route, stores))();
}

function getLink(href: string) {
  return page.locator(`a[href="${href}"]`).filter({ visible: true }).first();
}

describe('a sync renames a district', () => {
  const { unitId, personId } = renamedDistrictPosting;

  test('its postings remain', async () => {
    await openAndSync(`/districts/${unitId}`);
    await page.getByRole('heading', { name: NEW_NAME }).first().waitFor();
    await getLink(`/people/${personId}`).waitFor();
  });

  test('its favourite remains', async () => {
    await openAndSync('/favourites', { favourites: { favourites: [{ unitType: 'district', unitId, addedAt: 1 }] } });
    await getLink(`/districts/${unitId}`).getByText(NEW_NAME).waitFor();
  });
});

describe('a sync removes a posting', () => {
  const personPath = `/people/${removedPosting.personId}`;
  const provincePath = `/provinces/${removedPosting.unitId}`;
  const provinceName = dataset.provinces.find(({ id }) => id === removedPosting.unitId)!.name;

  test.each([
    ['the unit', provincePath, personPath],
    ['the profile', personPath, provincePath],
    ['search', `/search?q=${encodeURIComponent(`${provinceName} valisi`)}`, personPath],
  ])('it is gone from %s', async (_, route, linkPath) => {
    const resumeSync = await openBeforeSync(route);
    await getLink(linkPath).waitFor();
    resumeSync();
    await getLink(linkPath).waitFor({ state: 'detached' });
  });
});

describe('a sync adds a district with no bundled geometry', () => {
  test('it is listed', async () => {
    await openAndSync('/districts');
    await page.locator('input').filter({ visible: true }).fill(NEW_DISTRICT.name);
    await getLink(`/districts/${NEW_DISTRICT.id}`).waitFor();
  });

  test('it is searchable', async () => {
    await openAndSync('/search?q=ornekova');
    await getLink(`/districts/${NEW_DISTRICT.id}`).waitFor();
  });

  test('its page opens', async () => {
    await openAndSync(`/districts/${NEW_DISTRICT.id}`);
    await page.getByRole('heading', { name: NEW_DISTRICT.name }).first().waitFor();
  });

  test('the map omits it and draws the others', async () => {
    await openAndSync(`/?unit=${GEREDE.id}`);
    await page.waitForFunction(() => localStorage.getItem('salname.lastSync')?.match(/[0-9a-f]{64}/));
    await page.getByTestId(`map-district-${GEREDE.id}`).waitFor();
    expect(await page.getByTestId(`map-district-${NEW_DISTRICT.id}`).count()).toBe(0);
  });
});

test('sync fault 10: "Clear cache" during a sync does not disturb it', async () => {
  const resumeSync = await openBeforeSync('/settings');
  await page.getByRole('button', { name: 'Syncing' }).waitFor();
  await page.getByRole('button', { name: 'Clear cache' }).click();
  await page.getByRole('button', { name: 'Clear', exact: true }).click();
  await page.getByText('Cache cleared.').waitFor();
  resumeSync();
  await page.getByText('The data has been updated.').waitFor();
});
