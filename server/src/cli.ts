import { Command } from 'commander';
import { backUp, moveToPostgres, restore } from './commands/backup';
import { demo, serve } from './commands/serve';
import { addModerator } from './commands/staff';
import { OperatorError } from './platform/operator-error';
import { readSettings, type Settings } from './platform/settings';

const settings = (): Settings => readSettings(process.env);

const program = new Command('matchmaking-network')
  .description(
    'The Matchmaking Network server. Its settings are environment variables: see docs/operations.md.',
  )
  .showHelpAfterError();

program
  .command('demo')
  .description('serve an invented community, kept apart from real data')
  .action(() => demo(settings()));
program
  .command('serve')
  .description('serve the API, the web app and the moderator console')
  .action(() => serve(settings()));
program
  .command('staff')
  .description('manage moderators')
  .command('add')
  .description('add a moderator, and print their password')
  .argument('<name>')
  .action((name: string) => addModerator(settings(), name));
program
  .command('backup')
  .description('write the database, the photos and the secret key to one file')
  .argument('<file>')
  .action((file: string) => backUp(settings(), file));
program
  .command('restore')
  .description('load a backup into a new DATA_DIR or an empty PostgreSQL database')
  .argument('<file>')
  .action((file: string) => restore(settings(), file));
program
  .command('move-to-postgres')
  .description("copy DATA_DIR's embedded database to DATABASE_URL, and its photos to S3 if that is set")
  .action(() => moveToPostgres(settings()));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
