import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Services } from '@/services/services';

import { renderApp } from '../../../../dev/testing/renderApp';

async function pressByRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function exportLines({ sharing }: Pick<Services, 'sharing'>) {
  await pressByRole('button', 'CSV olarak dışa aktar');
  await waitFor(() => expect(sharing.shareCsv).toHaveBeenCalled());
  return jest.mocked(sharing.shareCsv).mock.lastCall![1].slice(1).split('\r\n');
}

describe('Compare', () => {
  test('shows a figure for each unit', async () => {
    await renderApp('/compare?units=63,27');
    expect(await screen.findByText('117,8')).toBeOnTheScreen();
    expect(screen.getByText('326,7')).toBeOnTheScreen();
  });

  test('with no unit, the picker adds the first', async () => {
    const { router } = await renderApp('/compare');
    await pressByRole('button', 'İl veya ilçe ekle');
    await fireEvent.changeText(await screen.findByLabelText('Ara'), 'buyukorhan');
    await pressByRole('radio', /Büyükorhan/);
    expect(router.getPathnameWithParams()).toBe('/compare?units=1783');
  });

  test('removing a unit leaves the other, with a prompt for another', async () => {
    await renderApp('/compare?units=63,27');
    await pressByRole('button', 'Çıkar: Şanlıurfa');
    expect(await screen.findByText('Karşılaştırmak için bir il veya ilçe daha ekleyin.')).toBeOnTheScreen();
  });

  test('a fifth unit cannot be added', async () => {
    await renderApp('/compare?units=63,27,21,01');
    await screen.findByRole('button', { name: 'Çıkar: Adana' });
    expect(screen.queryByRole('button', { name: 'İl veya ilçe ekle' })).toBeNull();
  });

  test('an unknown id is named', async () => {
    await renderApp('/compare?units=63,9999');
    expect(await screen.findByText(/bulunamadı: 9999/)).toBeOnTheScreen();
  });

  test('the export holds the index and the figures on screen', async () => {
    const { services } = await renderApp('/compare?units=63,27');
    expect(await exportLines(services)).toEqual(
      expect.arrayContaining(['Yıl;Şanlıurfa;Gaziantep', '2025;148,8;142,5', 'Şanlıurfa;117,8']),
    );
  });

  test('the export follows the switch to counts', async () => {
    const { services } = await renderApp('/compare?units=63,27');
    await pressByRole('radio', 'Kişi sayısı');
    expect(await exportLines(services)).toContain('2025;2265800;2222415');
  });
});

describe('Rankings', () => {
  test('the figure picker reorders the list', async () => {
    await renderApp('/rankings');
    await pressByRole('button', 'Gösterge: Nüfus');
    await pressByRole('radio', 'Yüzölçümü');
    expect(await screen.findByRole('link', { name: /^1\s*Konya/ })).toBeOnTheScreen();
  });

  test('switching to provinces leaves the chosen province', async () => {
    await renderApp('/rankings?province=63');
    await pressByRole('radio', 'İller');
    expect(await screen.findByText('Türkiye · 81 il')).toBeOnTheScreen();
  });

  test('the scope keeps the spelling of a Turkish name in English', async () => {
    await renderApp('/rankings?province=35', { language: 'en' });
    expect(await screen.findByText('İzmir · 30 districts')).toBeOnTheScreen();
  });

  test('the export holds the rows on screen, in their order', async () => {
    const { services } = await renderApp('/rankings?province=08&figure=change');
    await pressByRole('button', 'Ters çevir');
    const lines = await exportLines(services);
    expect([lines[0], lines[9], lines[10]]).toEqual([
      'Sıra;İlçe;İl;Nüfus değişimi (%), 2018–2025',
      '1;Hopa;Artvin;8',
      '',
    ]);
  });
});
