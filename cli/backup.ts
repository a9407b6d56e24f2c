import { loadConfig } from '../backend/config';
import { writeBackup } from '../backend/upkeep/backup';
import { backupPassphrase } from './passphrase';

export async function backup(file: string): Promise<void> {
  const rows = await writeBackup(loadConfig(), file, () =>
    backupPassphrase({ isNew: true }),
  );
  console.log(
    `Backed up ${rows} rows to ${file}. Keep its passphrase elsewhere: nothing else opens it`,
  );
}
