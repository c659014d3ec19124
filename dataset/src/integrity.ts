import { comparePartialDates, isKnownDate } from './partialDate';
import { getUnitType } from './records/units';
import { REFERENCES } from './references';
import { type AnyRecord, type Dataset, getRecordKey, TABLE_NAMES, type TableName } from './tables';

export interface IntegrityViolation {
  table: TableName;
  record: AnyRecord;
  column: string;
  message: string;
}

type Violations = Generator<IntegrityViolation>;

function* checkUniqueKeys(dataset: Dataset): Violations {
  for (const table of TABLE_NAMES) {
    const keys = new Set<string>();
    for (const record of dataset[table]) {
      const key = getRecordKey(table, record);
      const column = table === 'population' ? 'year' : 'id';
      if (keys.has(key)) yield { table, record, column, message: `Duplicate key ${key}` };
      keys.add(key);
    }
  }
}

function* checkReferences(dataset: Dataset): Violations {
  for (const { table, column, targets } of REFERENCES) {
    const targetIds = new Set(targets.flatMap((target) => dataset[target].map((row) => getRecordKey(target, row))));
    for (const record of dataset[table] as AnyRecord[]) {
      for (const id of [record[column] ?? []].flat() as string[]) {
        if (targetIds.has(id)) continue;
        yield { table, record, column, message: `No record ${id} in ${targets.join(' or ')}` };
      }
    }
  }
}

function* checkUnitTypes(dataset: Dataset): Violations {
  for (const table of ['population', 'postings', 'institutions'] as const) {
    for (const record of dataset[table]) {
      const expectedType = getUnitType(record.unitId);
      if (record.unitType === expectedType) continue;
      yield { table, record, column: 'unitType', message: `Unit ${record.unitId} is a ${expectedType}` };
    }
  }
}

function* checkPostings(dataset: Dataset): Violations {
  const table = 'postings';
  for (const record of dataset.postings) {
    const { title, unitType, startDate, endDate } = record;
    if ((title === 'district_governor') !== (unitType === 'district')) {
      yield { table, record, column: 'title', message: `A ${unitType} has no ${title}` };
    }
    if (isKnownDate(startDate) && isKnownDate(endDate) && comparePartialDates(startDate, endDate) > 0) {
      yield { table, record, column: 'endDate', message: `endDate precedes startDate ${startDate}` };
    }
  }
}

function* checkCurrentHolders(dataset: Dataset): Violations {
  const table = 'postings';
  const centralDistrictIds = new Set(dataset.districts.filter((row) => row.isCentral).map((row) => row.id));
  const postingIdByUnit = new Map<string, string>();
  for (const record of dataset.postings) {
    if (record.endDate !== null || record.title === 'deputy_governor') continue;
    if (centralDistrictIds.has(record.unitId)) {
      yield { table, record, column: 'unitId', message: 'A central district has no district governor' };
    }
    const otherPostingId = postingIdByUnit.get(record.unitId);
    if (otherPostingId !== undefined) {
      const message = `Unit ${record.unitId} has two current holders: ${otherPostingId} and ${record.id}. Set endDate on one`;
      yield { table, record, column: 'endDate', message };
    }
    postingIdByUnit.set(record.unitId, record.id);
  }
}

function* checkPopulation(dataset: Dataset): Violations {
  for (const record of dataset.population) {
    if (record.malePopulation === null || record.femalePopulation === null) continue;
    const total = record.malePopulation + record.femalePopulation;
    if (total === record.population) continue;
    const message = `malePopulation and femalePopulation sum to ${total}`;
    yield { table: 'population', record, column: 'population', message };
  }
}

/** A unit's headline population and its series are shown side by side, so they must agree. */
function* checkHeadlinePopulation(dataset: Dataset): Violations {
  const populationByKey = new Map(dataset.population.map((row) => [getRecordKey('population', row), row.population]));
  for (const table of ['provinces', 'districts'] as const) {
    for (const record of dataset[table]) {
      const key = getRecordKey('population', { unitId: record.id, year: record.populationYear });
      const seriesValue = populationByKey.get(key);
      if (seriesValue === undefined || seriesValue === record.population) continue;
      const message = `The population table has ${seriesValue} for ${record.populationYear}`;
      yield { table, record, column: 'population', message };
    }
  }
}

function* checkDocuments(dataset: Dataset): Violations {
  const table = 'documents';
  for (const record of dataset.documents) {
    if (record.section === 'legislation' && record.docType === null) {
      yield { table, record, column: 'docType', message: 'The legislation section requires docType' };
    }
    if (record.textSha256 !== null && record.textQuality === null) {
      yield { table, record, column: 'textSha256', message: 'A text requires textQuality' };
    }
  }
}

const RULES = [
  checkUniqueKeys,
  checkReferences,
  checkUnitTypes,
  checkPostings,
  checkCurrentHolders,
  checkPopulation,
  checkHeadlinePopulation,
  checkDocuments,
];

/** Checks the rules that span columns or records. Each record must already match its schema. */
export function findIntegrityViolations(dataset: Dataset): IntegrityViolation[] {
  return RULES.flatMap((checkRule) => [...checkRule(dataset)]);
}
