import { loadConfig } from '../backend/config';
import { writeBackup } from '../backend/upkeep/backup';

export async function backup(file: string): Promise<void> {
  const rows = await writeBackup(loadConfig(), file);
  console.log(
    `Backed up ${rows} rows to ${file}. It holds the secret key and personal data: keep it safe`,
  );
}
