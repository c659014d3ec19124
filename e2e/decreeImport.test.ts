import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSeededDatabase, runEditor, startTestServer } from '../dev/testing/backend';
import { startPreview } from './lib/preview';

const BUYUKORHAN_ID = '1783';
const TABLE = [
  ['ADI VE SOYADI', 'ESKİ GÖREVİ', 'YENİ GÖREVİ'],
  ['Işıl DENEMECİOĞLU', 'Trabzon Vali Yardımcısı', 'Bursa - Büyükorhan Kaymakamı'],
  ['Bora SINAMACIGİL', 'Mülkiye Müfettişi', 'Hukuk Hizmetleri Genel Müdürlüğü Daire Başkanı'],
];

const directory = mkdtempSync(path.join(tmpdir(), 'salname-'));
let testDatabase, server, preview, page;

async function runCommand(...editorArguments: string[]) {
  const { exitCode, stderr } = await runEditor(testDatabase.url, editorArguments);
  if (exitCode !== 0) throw new Error(`${editorArguments[0]} exited with ${exitCode}: ${stderr}`);
}

/** Navigation is asynchronous, so this returns only once the control's screen has given way to the next. */
async function leaveScreen(control) {
  const previousUrl = page.url();
  const element = await control.elementHandle();
  await element.click();
  await element.waitForElementState('hidden');
  await page.waitForURL((url) => url.href !== previousUrl);
}

/** Navigates without a reload, so that a screen with a stale cache fails its test. */
async function openTab(name: string) {
  const backButton = page.getByRole('button', { name: 'Geri', exact: true });
  const tab = page.getByRole('tab', { name, exact: true });
  await backButton.or(tab).first().waitFor();
  while (!(await tab.isVisible())) {
    await leaveScreen(backButton.last());
    await backButton.or(tab).first().waitFor();
  }
  await tab.click();
  await page.getByRole('tab', { name, exact: true, selected: true }).waitFor();
}

function getLink(name: RegExp) {
  return page.getByRole('link', { name }).first();
}

async function openDecree() {
  await openTab('Keşfet');
  await leaveScreen(getLink(/Karar 2030\/1/));
}

beforeAll(async () => {
  testDatabase = await createSeededDatabase();
  server = await startTestServer(testDatabase.url);
  preview = await startPreview();
  page = await preview.openPage(`/districts/${BUYUKORHAN_ID}`, { apiUrl: server.url });
  await page.getByRole('button', { name: 'Favorilere ekle' }).click();
  await openTab('Ayarlar');
  await page.getByText(/Son eşitleme/).waitFor();

  const filePath = path.join(directory, 'decree.tsv');
  writeFileSync(filePath, TABLE.map((cells) => cells.join('\t')).join('\n'));
  await runCommand('import-decree', filePath, '--number', '2030/1', '--date', '2030-02-01');
  await runCommand('publish');

  await page.getByRole('button', { name: 'Şimdi eşitle' }).click();
  await page.getByText('Veriler güncellendi.').waitFor();
});

afterAll(async () => {
  await preview?.close();
  await server?.stop();
  await testDatabase?.drop();
  rmSync(directory, { recursive: true });
});

describe('after a decree is imported, published and synced', () => {
  // First, because opening the unit marks the change as seen.
  test('Favourites marks the new holder', async () => {
    await openTab('Favoriler');
    expect(await getLink(/Yeni yönetici/).innerText()).toContain('Yeni yönetici: Işıl Denemecioğlu');
  });

  test('Appointments lists the move', async () => {
    await openDecree();
    expect(await getLink(/Işıl Denemecioğlu/).innerText()).toMatch(
      /Trabzon Vali Yardımcısı[^]*Bursa Büyükorhan Kaymakamı/,
    );
  });

  test('the profile shows the new posting as current', async () => {
    await openDecree();
    await leaveScreen(getLink(/Işıl Denemecioğlu/));
    expect(await getLink(/halen/).innerText()).toMatch(/Büyükorhan[^]*1 Şub 2030 – halen/);
  });

  test('the profile of a ministry official shows the decree row', async () => {
    await openDecree();
    await leaveScreen(getLink(/Bora Sınamacıgil/));
    expect(await getLink(/Karar 2030\/1/).innerText()).toContain('Hukuk Hizmetleri Genel Müdürlüğü Daire Başkanı');
  });

  test('the unit shows the new holder', async () => {
    await openTab('Favoriler');
    await leaveScreen(getLink(/Büyükorhan/));
    expect(await getLink(/Kaymakam · /).innerText()).toContain('Işıl Denemecioğlu');
  });

  test('search finds the new holder by the office', async () => {
    await openTab('Ara');
    await page.getByRole('textbox').fill('büyükorhan kaymakamı');
    expect(await getLink(/Büyükorhan/).innerText()).toContain('Işıl Denemecioğlu');
  });
});
