import { createPersonId, parsePersonName } from './personName';

it.each([
  ['Işıl İNCEKUMSAL', 'Işıl İncekumsal'],
  ['ILGAZ İKİZIRMAK', 'Ilgaz İkizırmak'],
  ['Dr. M. Örnek DENEME-SINAMA', 'M. Örnek Deneme-Sınama'],
])('cases "%s" as %s', (cell, expectedName) => {
  expect(parsePersonName(cell)).toBe(expectedName);
});

it.each(['', 'DENEME', '12 DENEME', 'Iþýl DENEME', '=SUM(A1) X'])('rejects "%s" as a name', (cell) => {
  expect(parsePersonName(cell)).toBeNull();
});

it('numbers the id of a namesake', () => {
  expect(createPersonId('Işıl Deneme', ['isil-deneme', 'isil-deneme-2'])).toBe('isil-deneme-3');
});
