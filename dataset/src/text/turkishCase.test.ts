import { toTurkishLowerCase, toTurkishUpperCase } from './turkishCase';

it('keeps the dot when it upper-cases i', () => {
  expect(toTurkishUpperCase('Valiler')).toBe('VALİLER');
});

it('adds no dot when it upper-cases ı', () => {
  expect(toTurkishUpperCase('Iğdır')).toBe('IĞDIR');
});

it('lower-cases dotted and dotless I separately', () => {
  expect(toTurkishLowerCase('İZMİR ISPARTA')).toBe('izmir ısparta');
});
