import { Command } from 'commander';

import { createBackup } from '../backup/create';
import { restoreBackup } from '../backup/restore';
import { getRequiredSetting, resolvePathArgument, runProgram } from './program';

const program = new Command('backup')
  .description('Back up and restore the database and the uploads in DATA_DIR.')
  .showHelpAfterError();

program
  .command('create')
  .description('write a backup, while the server runs or not')
  .argument('<directory>', 'a new or empty directory', resolvePathArgument)
  .action(async (directory: string) => {
    await createBackup(getRequiredSetting('DATA_DIR'), directory);
    console.log(`Backed up to ${directory}. A restore also needs this server's SECRET_KEY.`);
  });

program
  .command('restore')
  .description('verify a backup and copy it into an empty DATA_DIR')
  .argument('<directory>', 'the backup', resolvePathArgument)
  .action(async (directory: string) => {
    const dataDirectory = getRequiredSetting('DATA_DIR');
    await restoreBackup(directory, dataDirectory);
    console.log(`Restored to ${dataDirectory}. Every practitioner has to sign in again.`);
    console.log('Withdrawals that were due are held in a batch: see `office payouts batches`.');
  });

runProgram(program);
