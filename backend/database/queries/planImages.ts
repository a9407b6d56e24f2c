import type { Database } from '..';
import type { PlanLook } from '../../../domain/plan';
import { deleteRows, insert } from '../change';

/** An image is written, read and deleted a part at a time, so that a lock's commit never waits behind megabytes. */
const PART_BYTES = 192 * 1024;

export async function writeImage(
  db: Database,
  imageId: string,
  look: PlanLook,
  bytes: Buffer,
): Promise<void> {
  for (let start = 0; start < bytes.length; start += PART_BYTES) {
    const data = bytes.toString('base64', start, start + PART_BYTES);
    await db.commit([insert('planImageParts', { imageId, look, start, data })]);
  }
}

/** Empty if there is no such image, or not in this look. */
export async function readImage(
  db: Database,
  imageId: string,
  look: PlanLook,
): Promise<Buffer> {
  const parts: Buffer[] = [];
  for (;;) {
    const row = await db.longRead
      .selectFrom('planImageParts')
      .select('data')
      .where('imageId', '=', imageId)
      .where('look', '=', look)
      .where('start', '=', parts.length * PART_BYTES)
      .executeTakeFirst();
    if (!row) return Buffer.concat(parts);
    parts.push(Buffer.from(row.data, 'base64'));
  }
}

export async function deleteImage(
  db: Database,
  imageId: string,
): Promise<void> {
  const parts = await db.read
    .selectFrom('planImageParts')
    .select(['look', 'start'])
    .where('imageId', '=', imageId)
    .execute();
  for (const { look, start } of parts) {
    await db.commit([deleteRows('planImageParts', { imageId, look, start })]);
  }
}

export async function storedImageIds(db: Database): Promise<string[]> {
  const rows = await db.read
    .selectFrom('planImageParts')
    .select('imageId')
    .distinct()
    .execute();
  return rows.map(row => row.imageId);
}
