import { z } from 'zod';

/**
 * Inside its `age` encryption a back-up is gzipped JSON, one value a line, for both databases: this header, then
 * for each table that has rows a `tableStart` and its rows as arrays, then `backupEnd`.
 */
export const backupHeader = z.object({
  format: z.literal('barrier-access back-up'),
  migrations: z.array(z.string()),
  /** Release 0.1.0 did not record it. */
  takenAt: z.number().optional(),
  secretKey: z.string(),
  /** The private CA, so that hubs and phones trust the restored instance. */
  ca: z.object({ cert: z.string(), key: z.string() }).optional(),
});
export type BackupHeader = z.infer<typeof backupHeader>;

const tableStart = z.object({
  table: z.string(),
  columns: z.array(z.string()).min(1),
});
const backupEnd = z.object({ rows: z.number() });

export const backupMarker = z.union([tableStart, backupEnd]);
export type BackupMarker = z.infer<typeof backupMarker>;
