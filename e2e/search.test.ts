import { onTestFinished } from 'vitest';

import { type Preview, startPreview } from './lib/preview';

let preview: Preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function openPage(route: string) {
  const page = await preview.openPage(route);
  onTestFinished(() => page.context().close());
  return page;
}

test("the map's search field leads to a focused input", async () => {
  const page = await openPage('/');
  await page.locator('a[href="/search"]:not([role=tab])').click();
  await page.locator('input:focus').waitFor();
  await page.keyboard.type('diyrabakr');
  await page.locator('a[href="/provinces/21"]').filter({ visible: true }).waitFor();
});

test('typing requests nothing but bundled outlines', async () => {
  const page = await openPage('/search?q=5442');
  await page.getByText('İl İdaresi Kanunu').first().waitFor();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.getByRole('textbox').fill('');
  await page.getByRole('textbox').pressSequentially('pendik');
  await page.getByText('Pendik Kaymakamlığı').waitFor();
  expect(requestedUrls.filter((url) => !url.startsWith(preview.url) || !url.includes('/geometry/'))).toEqual([]);
});

test('a long group loads more rows as it scrolls', async () => {
  const page = await openPage('/search?q=valiliği');
  await page.getByRole('radio', { name: 'Kurumlar 81' }).click();
  await page.mouse.move(200, 400);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        return page.getByText('Düzce Valiliği').count();
      },
      { timeout: 30_000 },
    )
    .toBe(1);
});

test('a recent query survives a restart', async () => {
  const page = await openPage('/search');
  await page.getByRole('textbox').fill('pendik');
  await page.keyboard.press('Enter');
  await page.reload();
  await page.getByRole('button', { name: 'pendik', exact: true }).waitFor();
});
