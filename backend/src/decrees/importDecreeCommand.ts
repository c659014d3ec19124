import { InvalidDataError } from '@salname/dataset/node/dataDirectory';
import type { Dataset } from '@salname/dataset/tables';
import { type Command, InvalidArgumentError } from 'commander';

import { createEncodingOption } from '../editor/decodeText';
import { readTableFile, type TableFileOptions } from '../editor/tables/tableFile';
import { withDatabase } from '../editor/withDatabase';
import { type Change, computeChanges } from '../publishing/changes';
import { editDraft, readDraft } from '../publishing/draft';
import type { DecreeCitation } from './decreeRecord';
import { parseDecreeTable } from './decreeTable';
import { formatPlan, formatProblems } from './formatPlan';
import { planDecreeImport } from './planDecreeImport';

interface ImportDecreeOptions extends DecreeCitation, TableFileOptions {
  person?: Record<number, string>;
  otherPost?: string[];
  skip?: number[];
  dryRun?: boolean;
}

function collectPersonChoice(value: string, choices: Record<number, string> = {}): Record<number, string> {
  const [, rowNumber, choice] = /^([1-9]\d*)=(\S+)$/.exec(value) ?? [];
  if (!rowNumber || !choice) throw new InvalidArgumentError('Expected <row>=<person id> or <row>=new.');
  return { ...choices, [rowNumber]: choice };
}

function collectRowNumber(value: string, rowNumbers: number[] = []): number[] {
  if (!/^[1-9]\d*$/.test(value)) throw new InvalidArgumentError('Expected a row number.');
  return [...rowNumbers, Number(value)];
}

function collectPost(value: string, posts: string[] = []): string[] {
  return [...posts, value];
}

async function importDecree(filePath: string, options: ImportDecreeOptions): Promise<void> {
  const rows = parseDecreeTable(await readTableFile(filePath, options));
  const resolutions = { personByRow: options.person, otherPosts: options.otherPost, skippedRows: options.skip };

  function planChanges(dataset: Dataset): Change[] {
    const plan = planDecreeImport(dataset, options, rows, resolutions);
    console.log(formatPlan(dataset, plan));
    const problems = formatProblems(filePath, plan);
    if (problems.length > 0) {
      throw new InvalidDataError([...problems, 'Nothing was written. Resolve these rows and run the command again.']);
    }
    return computeChanges(dataset, plan.dataset, `decree ${options.number}`);
  }

  const changes = await withDatabase(async (database) =>
    options.dryRun ? planChanges((await readDraft(database)).dataset) : editDraft(database, planChanges),
  );
  if (changes.length === 0) console.log('Nothing to change.');
  else if (options.dryRun) console.log(`Dry run: ${changes.length} changes were not written.`);
  else console.log(`Wrote ${changes.length} changes to the draft. Run "publish" to release them.`);
}

export function addImportDecreeCommand(program: Command): void {
  program
    .command('import-decree')
    .description("add an appointment decree's table to the draft")
    .argument('<file>', "TSV, CSV or XLSX table in the gazette's wording")
    .requiredOption('--number <number>', 'decree number, such as 2026/440')
    .requiredOption('--date <date>', 'publication date in the gazette, as YYYY-MM-DD')
    .option('--source-url <url>', "link to the decree (default: that day's gazette)")
    .option('--person <row=id>', 'identify the person in a row by id, or as "new"; repeatable', collectPersonChoice)
    .option('--other-post <text>', 'accept a cell as a post that is not a posting; repeatable', collectPost)
    .option('--skip <row>', 'leave a row out; repeatable', collectRowNumber)
    .option('--dry-run', 'print the plan and write nothing')
    .option('--sheet <name>', 'sheet of an XLSX workbook that has several')
    .addOption(createEncodingOption())
    .action(importDecree);
}
