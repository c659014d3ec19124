import { TABLE_NAMES, tableColumns, type TableName } from '@salname/dataset/tables';
import { type Command, Option } from 'commander';

import type { Database } from '../../database/database';
import { indexRecords, isEffectiveChange } from '../../publishing/changes';
import { discardDraft, type Draft, editDraft, readDraft } from '../../publishing/draft';
import { findDraftProblems } from '../../publishing/validation';
import { appendValue, parseTableName } from '../arguments';
import { createEncodingOption } from '../decodeText';
import { formatDiff } from '../formatDiff';
import type { DecimalSeparator } from '../tables/numberCell';
import { createRemovals } from '../tables/removals';
import { createTableChanges, type TableImport } from '../tables/tableChanges';
import { readTableFile, type TableFileOptions } from '../tables/tableFile';
import { withDatabase } from '../withDatabase';

interface ImportOptions extends TableFileOptions {
  decimalSeparator?: DecimalSeparator;
  ignoreColumn?: string[];
  dryRun?: boolean;
}

/** These are no error yet: a later import can resolve them, as when a posting precedes its person. */
async function printDraftProblems(database: Database, draft: Draft): Promise<void> {
  const problems = await findDraftProblems(database, draft);
  if (problems.length > 0) console.log(['', 'To be resolved before publishing:', ...problems].join('\n'));
}

async function previewImport(database: Database, tableImport: TableImport): Promise<void> {
  const { dataset } = await readDraft(database);
  const index = indexRecords(dataset);
  const changes = createTableChanges(tableImport, dataset).filter((change) => isEffectiveChange(index, change));
  console.log(formatDiff(dataset, changes));
}

async function saveImport(database: Database, tableImport: TableImport): Promise<void> {
  const changes = await editDraft(database, (dataset) => createTableChanges(tableImport, dataset));
  console.log(`Records added or changed in the draft: ${changes.length}.`);
  await printDraftProblems(database, await readDraft(database));
}

export function addDraftCommands(program: Command): void {
  program
    .command('import')
    .summary('add or change rows from a CSV or XLSX file')
    .description(
      'Upserts rows by id into the draft. A column left out stays unchanged; an empty cell clears its value.',
    )
    .argument('<table>', TABLE_NAMES.join(', '), parseTableName)
    .argument('<file>', 'CSV, TSV or XLSX file with a header row')
    .addOption(createEncodingOption())
    .option('--sheet <name>', 'worksheet to read, when the workbook has several')
    .addOption(
      new Option('--decimal-separator <character>', 'decides ambiguous numbers such as 1.234').choices([',', '.']),
    )
    .option('--ignore-column <name>', 'column to skip, such as your own notes; can be repeated', appendValue)
    .option('--dry-run', 'print the changes without saving them')
    .action(async (table: TableName, filePath: string, options: ImportOptions) => {
      const rows = await readTableFile(filePath, { ...options, columns: tableColumns[table].map(({ name }) => name) });
      const { decimalSeparator, ignoreColumn: ignoredColumns } = options;
      const tableImport = { table, filePath, rows, decimalSeparator, ignoredColumns };
      await withDatabase((database) => (options.dryRun ? previewImport : saveImport)(database, tableImport));
    });

  program
    .command('remove')
    .description('remove rows by id')
    .argument('<table>', TABLE_NAMES.join(', '), parseTableName)
    .argument('<ids...>', 'record ids; for population, <unitId>:<year>')
    .action((table: TableName, keys: string[]) =>
      withDatabase(async (database) => {
        const changes = await editDraft(database, (dataset) => createRemovals(table, keys, dataset));
        console.log(`Records removed in the draft: ${changes.length}.`);
        await printDraftProblems(database, await readDraft(database));
      }),
    );

  program
    .command('diff')
    .description('show how the draft differs from the published version')
    .action(() =>
      withDatabase(async (database) => {
        const draft = await readDraft(database);
        if (draft.changes.length === 0) return console.log(`The draft equals version ${draft.version}.`);
        console.log(formatDiff(draft.published, draft.changes));
        await printDraftProblems(database, draft);
      }),
    );

  program
    .command('discard')
    .description("drop every editor's unpublished changes")
    .action(async () => console.log(`Changes discarded: ${await withDatabase(discardDraft)}.`));
}
