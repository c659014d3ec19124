import { writeDataDirectory } from '@salname/dataset/node/dataDirectory';
import { type Command, Option } from 'commander';

import { readPublishedDataset } from '../../publishing/versions';
import { getTodayInTurkiye, parseIsoDate } from '../arguments';
import { findCoverageGaps } from '../coverage';
import { withDatabase } from '../withDatabase';

function formatSection(heading: string, lines: string[]): string {
  return [`${heading}: ${lines.length}`, ...lines.map((line) => `  ${line}`)].join('\n');
}

export function addReportCommands(program: Command): void {
  program
    .command('export')
    .description('write the published version, one file for each table')
    .argument('<directory>', 'output directory; dataset/data for the next app release')
    .addOption(new Option('--format <format>', 'xlsx is for editing in Excel').choices(['csv', 'xlsx']).default('csv'))
    .action(async (directory: string, { format }: { format: 'csv' | 'xlsx' }) => {
      const published = await withDatabase(readPublishedDataset);
      if (format === 'csv') {
        writeDataDirectory(directory, published);
      } else {
        const { writeWorkbooks } = await import('../tables/workbookExport');
        await writeWorkbooks(directory, published.dataset);
      }
      console.log(`Exported version ${published.version} to ${directory}.`);
    });

  program
    .command('report-coverage')
    .description('list units with no holder, and holders not confirmed for a year')
    .option('--as-of <date>', 'date to count the year back from', parseIsoDate, getTodayInTurkiye())
    .action(async ({ asOf }: { asOf: string }) => {
      const { dataset } = await withDatabase(readPublishedDataset);
      const { unitsWithoutHolder, unconfirmedHolders } = findCoverageGaps(dataset, asOf);
      console.log(formatSection('Units with no current holder', unitsWithoutHolder));
      console.log(formatSection(`\nHolders not confirmed in the year to ${asOf}`, unconfirmedHolders));
    });
}
