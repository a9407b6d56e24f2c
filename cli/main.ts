#!/usr/bin/env node
import { program } from 'commander';
import { description, version } from '../package.json';
import { consoleDir, simulatorDir } from './paths';
import { systemClock } from './systemClock';

// Each command imports its own code when it runs: a hub loads no database, and --help is instant.
program
  .name('barrier-access')
  .description(description)
  .version(version)
  .showHelpAfterError('Run barrier-access --help for the commands.');

program
  .command('serve')
  .description('run the backend, with the console at /app/')
  .action(async () => (await import('./serve')).serve(consoleDir));

program
  .command('demo')
  .description('run two sample sites with simulated barriers')
  .option(
    '--reset',
    'start again from the sample data, losing your changes to the demo',
  )
  .action(async (options: { reset?: boolean }) =>
    (await import('../demo')).demo({
      ...options,
      clock: systemClock,
      consoleDir,
      simulatorDir,
    }),
  );

program
  .command('hub')
  .description('run the on-site hub')
  .argument('<file>', "the hub's YAML file")
  .option(
    '--check',
    'check the file, then show its inputs live; switches nothing',
  )
  .action(async (file: string, options: { check?: boolean }) =>
    (await import('./hub')).hub(file, options),
  );

program
  .command('hub-release')
  .description("with no link, release the running hub's own panic lock")
  .argument('<folder>', "the hub's dataDir")
  .requiredOption('--by <name>', 'who releases it, for the record')
  .option('--note <text>', 'why, for the record')
  .action(async (folder: string, options: { by: string; note?: string }) =>
    (await import('./hubRelease')).hubRelease(folder, options),
  );

program
  .command('backup')
  .description('write an encrypted back-up of the instance, also while it runs')
  .argument('<file>', 'the file to write')
  .action(async (file: string) => (await import('./backup')).backup(file));

program
  .command('restore')
  .description('restore a back-up into an empty instance')
  .argument('<file>', 'the file to read')
  .action(async (file: string) => (await import('./restore')).restore(file));

program
  .command('reset-password')
  .description('give a user a new password and print it')
  .argument('<email>', "the user's email address")
  .action(async (email: string) =>
    (await import('./resetPassword')).resetPassword(email),
  );

program.addHelpText(
  'after',
  `
Settings come from the environment or from .env in the current folder:
  HOST, PORT                   where to listen (127.0.0.1, 8443)
  DATA_DIR                     database, keys and certificates (./data)
  DATABASE_URL                 a postgres:// URL, in place of SQLite
  SECRET_KEY                   in place of the key kept in DATA_DIR
  BACKUP_PASSPHRASE            for backup and restore, in place of a prompt
  ADMIN_EMAIL, ADMIN_PASSWORD  the first admin of an empty database
  PUBLIC_URL                   the address that users and hubs reach
  TLS_CERT_FILE, TLS_KEY_FILE  your own certificate, in place of the private CA
  SMTP_URL, MAIL_FROM          alerts by email
  SMS_URL                      alerts by SMS: a gateway URL with {to} and {text}
  GOOGLE_MAPS_API_KEY          the Google map, in place of the grid
  PICTURES_FOR                 which movements keep a picture: exceptions or all
  PICTURE_HOURS                how long pictures are kept; 0 keeps none (72)
  PICTURE_MEGABYTES            the most that they take of the disk (500)
  TRUST_PROXY                  the addresses of your reverse proxies
  LOG_LEVEL                    debug, info, warn, error or silent (info)`,
);

program.parseAsync().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
