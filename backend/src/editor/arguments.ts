import { isPartialDate } from '@salname/dataset/partialDate';
import { TABLE_NAMES, type TableName } from '@salname/dataset/tables';
import { InvalidArgumentError } from 'commander';

import { foldName } from './tables/foldName';

export function parseTableName(value: string): TableName {
  const table = TABLE_NAMES.find((name) => foldName(name) === foldName(value));
  if (!table) throw new InvalidArgumentError(`Expected one of ${TABLE_NAMES.join(', ')}.`);
  return table;
}

/** Collects the values of a repeated option. */
export function appendValue(value: string, previousValues: string[] = []): string[] {
  return [...previousValues, value];
}

export function parsePositiveInteger(value: string): number {
  if (!/^[1-9]\d{0,7}$/.test(value)) throw new InvalidArgumentError('Expected a whole number from 1 to 99999999.');
  return Number(value);
}

export function parseIsoDate(value: string): string {
  if (value.length !== 10 || !isPartialDate(value)) throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  return value;
}

export function getTodayInTurkiye(): string {
  return new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Istanbul' });
}
