import { InvalidDataError, readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import type { Command } from 'commander';

import { publishDraft, type PublishOptions, seedDatabase } from '../../publishing/publish';
import type { Version } from '../../publishing/versions';
import { withDatabase } from '../withDatabase';

function printPublished({ version, changedCount, removedCount }: Version): void {
  console.log(`Published version ${version}: ${changedCount} added or changed, ${removedCount} removed.`);
}

export function addVersionCommands(program: Command): void {
  program
    .command('seed')
    .description('publish a data directory as the first version of an empty database')
    .argument('[directory]', 'directory with manifest.json and the CSV tables (default: dataset/data)')
    .action(async (directory: string = DATA_DIRECTORY) => {
      const version = await withDatabase((database) => seedDatabase(database, readDataDirectory(directory)));
      if (!version) throw new InvalidDataError(['The database is already seeded.']);
      printPublished(version);
    });

  program
    .command('publish')
    .description('check the draft and publish it as the next version')
    .option('-m, --message <text>', 'note shown by list-versions')
    .action(async (options: PublishOptions) => {
      printPublished(await withDatabase((database) => publishDraft(database, options)));
    });
}
