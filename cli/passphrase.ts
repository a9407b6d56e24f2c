import { readEnvironment } from '../backend/config';
import { StartupError } from '../backend/startupError';

/** A new one is typed twice, since a slip would make the back-up worthless. */
export async function backupPassphrase({
  isNew = false,
} = {}): Promise<string> {
  const { BACKUP_PASSPHRASE } = readEnvironment();
  if (BACKUP_PASSPHRASE) return BACKUP_PASSPHRASE;
  if (!process.stdin.isTTY)
    throw new StartupError(
      'Back-ups are encrypted: set BACKUP_PASSPHRASE, or run this in a terminal to type a passphrase',
    );

  const { default: password } = await import('@inquirer/password');
  const typed = await password({
    message: 'Passphrase of the back-up:',
    validate: text => text !== '' || 'Type a passphrase',
  });
  if (isNew && typed !== (await password({ message: 'Once more:' })))
    throw new StartupError('The passphrases differ. No back-up was written');
  return typed;
}
