import { loadEnvironmentFile } from '@salname/dataset/node/environment';
import { Command } from 'commander';

import { addImportDecreeCommand } from '../decrees/importDecreeCommand';
import { describeFailure } from '../describeFailure';
import { addSendAlertCommand } from '../push/sendAlertCommand';
import { addVersionCommands } from './commands/versionCommands';

const program = new Command('npm run editor --')
  .description('Edits and publishes the Salname dataset at DATABASE_URL. Edits stay in a draft until "publish".')
  .showHelpAfterError();

addVersionCommands(program);
addImportDecreeCommand(program);
addSendAlertCommand(program);

try {
  loadEnvironmentFile();
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
