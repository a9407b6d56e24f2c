import { loadConfig } from '../backend/config';
import { restoreBackup } from '../backend/upkeep/restore';

export async function restore(file: string): Promise<void> {
  const rows = await restoreBackup(loadConfig(), file);
  console.log(`Restored ${rows} rows from ${file}`);
}
