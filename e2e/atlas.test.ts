import { dragFingers } from './lib/gestures';
import { startPreview, VIEWPORTS } from './lib/preview';

let preview;
beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

test('acceptance check 4: swiping a favourite away restores the empty state and clears the star', async () => {
  const page = await preview.openPage('/districts/1783');
  await page.getByRole('button', { name: 'Favorilere ekle' }).click();
  await page.getByRole('button', { name: 'Geri' }).click();
  await page.getByRole('tab', { name: 'Favoriler' }).click();

  const { y, height } = await page.getByRole('link', { name: /Büyükorhan/ }).boundingBox();
  await dragFingers(page, [{ from: { x: 330, y: y + height / 2 }, to: { x: 80, y: y + height / 2 } }]);
  await page.getByText('Henüz favoriniz yok').waitFor();

  await page.goto(`${preview.url}/districts/1783`);
  await expect.poll(() => page.getByRole('button', { name: 'Favorilere ekle' }).count(), { timeout: 20_000 }).toBe(1);
});

test('the language and favourites survive a restart', async () => {
  const page = await preview.openPage('/provinces/16');
  await page.getByRole('button', { name: 'Favorilere ekle' }).click();
  await page.goto(`${preview.url}/settings`);
  await page.getByRole('radio', { name: 'English' }).click();
  await page.goto(`${preview.url}/favourites`);
  expect(await page.getByRole('link', { name: /Bursa/ }).innerText()).toContain('Governor: Erol Ayyıldız');
});

test('the institution list loads more rows as it scrolls', async () => {
  const page = await preview.openPage('/institutions');
  await page.getByRole('link').first().hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        // Cells are recycled, so their order in the DOM is not their order on screen.
        const names = (await page.getByRole('link').allInnerTexts()).map((text) => text.split('\n')[1]);
        return names.sort().at(-1);
      },
      { timeout: 30_000 },
    )
    // The first page ends within the letter A.
    .toMatch(/^[^A\d]/);
});

test('on a tablet a row opens beside its list', async () => {
  const page = await preview.openPage('/provinces', { viewport: 'tablet' });
  const row = page.getByRole('link', { name: /^Adıyaman 02/ });
  await row.click();
  const headingBox = await page.getByRole('heading', { name: 'Adıyaman', exact: true }).boundingBox();
  const rowBox = await row.boundingBox();
  expect(headingBox.x).toBeGreaterThan(rowBox.x + rowBox.width);
});

test('narrowing a tablet window keeps the selection, and back leads to the list', async () => {
  const page = await preview.openPage('/provinces', { viewport: 'tablet' });
  await page.getByRole('link', { name: /^Adana 01/ }).click();
  await page.getByRole('link', { name: /^Adıyaman 02/ }).click();
  await page.setViewportSize(VIEWPORTS.phone);
  await page.getByRole('heading', { name: 'Adıyaman', exact: true }).waitFor();
  await page.getByRole('button', { name: 'Geri' }).click();
  await expect.poll(() => page.url()).toBe(`${preview.url}/provinces`);
});

test('the side rail leaves an open detail for its tab', async () => {
  const page = await preview.openPage('/people/erol-ayyildiz', { viewport: 'tablet' });
  await page.getByRole('tab', { name: 'Ayarlar' }).click();
  await expect.poll(() => page.getByRole('radio', { name: 'English' }).isVisible(), { timeout: 20_000 }).toBe(true);
});

test('"show on map" returns to the one map and stacks no second set of tabs', async () => {
  const page = await preview.openPage('/districts/1783');
  await page.getByRole('link', { name: 'Haritada gör' }).click();
  await page.getByTestId('map-card').getByRole('heading', { name: 'Büyükorhan' }).waitFor();
  expect(await page.locator('[role=tablist]').count()).toBe(1);
});
