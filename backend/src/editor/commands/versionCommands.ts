import { InvalidDataError, readDataDirectory } from '@salname/dataset/node/dataDirectory';
import { DATA_DIRECTORY } from '@salname/dataset/node/paths';
import type { Command } from 'commander';

import { publishDraft, type PublishOptions, revertToVersion, seedDatabase } from '../../publishing/publish';
import { listVersions, type Version } from '../../publishing/versions';
import { parsePositiveInteger } from '../arguments';
import { withDatabase } from '../withDatabase';

function printPublished({ version, changedCount, removedCount }: Version): void {
  console.log(`Published version ${version}: ${changedCount} added or changed, ${removedCount} removed.`);
}

function formatVersion({ version, publishedAt, contentHash, changedCount, removedCount, message }: Version): string {
  const time = `${publishedAt.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
  const counts = `${changedCount} added or changed, ${removedCount} removed`;
  return [String(version).padStart(4), time, contentHash.slice(0, 12), counts, message].join('  ').trimEnd();
}

export function addVersionCommands(program: Command): void {
  program
    .command('seed')
    .description('publish a data directory as the first version of an empty database')
    .argument('[directory]', 'directory with manifest.json and the CSV tables (default: dataset/data)')
    .action(async (directory: string = DATA_DIRECTORY) => {
      const version = await withDatabase((database) => seedDatabase(database, readDataDirectory(directory)));
      if (!version) throw new InvalidDataError(['The database is already seeded. Change it with "import".']);
      printPublished(version);
    });

  program
    .command('publish')
    .description('check the draft and publish it as the next version')
    .option('-m, --message <text>', 'note shown by list-versions')
    .option('--as-version <number>', 'skip to this version number, after restoring a backup', parsePositiveInteger)
    .action(async (options: PublishOptions) => {
      printPublished(await withDatabase((database) => publishDraft(database, options)));
    });

  program
    .command('list-versions')
    .description('list the published versions, newest first')
    .action(async () => {
      const versions = await withDatabase(listVersions);
      console.log(versions.map(formatVersion).join('\n') || 'No version is published. Run "seed" first.');
    });

  program
    .command('revert')
    .description("publish an earlier version's data as a new version")
    .argument('<version>', 'version to return to', parsePositiveInteger)
    .action(async (version: number) => {
      printPublished(await withDatabase((database) => revertToVersion(database, version)));
    });
}
