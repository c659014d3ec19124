import { loadEnvironmentFile } from '@salname/dataset/node/environment';
import { Command } from 'commander';

import { addImportDecreeCommand } from '../decrees/importDecreeCommand';
import { describeFailure } from '../describeFailure';
import { addSendAlertCommand } from '../push/sendAlertCommand';
import { addDraftCommands } from './commands/draftCommands';
import { addFileCommands } from './commands/fileCommands';
import { addReportCommands } from './commands/reportCommands';
import { addVersionCommands } from './commands/versionCommands';

const program = new Command('npm run editor --')
  .description('Edits and publishes the Salname dataset at DATABASE_URL. Edits stay in a draft until "publish".')
  .showHelpAfterError('Add --help for usage.');

addDraftCommands(program);
addVersionCommands(program);
addReportCommands(program);
addFileCommands(program);
addImportDecreeCommand(program);
addSendAlertCommand(program);

// A reader such as `head` may close the pipe before a long diff ends.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

try {
  // npm runs scripts in the repository root; relative paths are meant from where the editor typed them.
  process.chdir(process.env.INIT_CWD ?? '.');
  loadEnvironmentFile();
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
