import { loadConfig } from '../backend/config';
import { restoreBackup } from '../backend/upkeep/restore';
import { backupPassphrase } from './passphrase';

export async function restore(file: string): Promise<void> {
  const rows = await restoreBackup(
    loadConfig(),
    file,
    backupPassphrase,
    console.log,
  );
  console.log(
    `Restored ${rows} rows from ${file}. Everyone must sign in again. Repeat the revocations and locks made since the back-up`,
  );
}
