import {
  mkdir,
  readdir,
  readFile,
  rm,
  stat,
  statfs,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { Context } from '../../context';
import { OWNER_ONLY } from '../../files';
import { oneAtATime } from '../oneAtATime';

const MEGABYTE = 1e6;
/** The last of the disk is left to the database. */
const LEFT_FREE = 500 * MEGABYTE;
const FILE_NAME = /^(\d+)_([\da-f-]{36})\.jpg$/;

interface Kept {
  at: number;
  bytes: number;
}

/** The pictures of movements, one file each. They are not in the database, and so in no back-up. */
export class PictureFolder {
  /** By movement, oldest first. */
  private readonly kept = new Map<string, Kept>();
  private readonly inTurn = oneAtATime();
  private readonly folder: string;
  private readonly mostBytes: number;
  private bytes = 0;

  private constructor({ config }: Context) {
    this.folder = path.join(config.dataDir, 'pictures');
    this.mostBytes = config.pictures.megabytes * MEGABYTE;
  }

  static async load(context: Context): Promise<PictureFolder> {
    const pictures = new PictureFolder(context);
    const { folder } = pictures;
    const names = await readdir(folder).catch(noneIfMissing);
    const files = await Promise.all(
      (names ?? []).sort().map(async name => ({
        parts: FILE_NAME.exec(name),
        bytes: (await stat(path.join(folder, name))).size,
      })),
    );
    for (const { parts, bytes } of files)
      if (parts?.[2]) pictures.hold(parts[2], { at: Number(parts[1]), bytes });
    await pictures.makeRoom(0);
    return pictures;
  }

  has(movementId: string): boolean {
    return this.kept.has(movementId);
  }

  async read(movementId: string): Promise<Buffer | undefined> {
    const kept = this.kept.get(movementId);
    return kept && readFile(this.fileOf(movementId, kept)).catch(noneIfMissing);
  }

  /** The oldest pictures give way. Resolves to false if the disk has no room to spare. */
  add(movementId: string, at: number, jpeg: Buffer): Promise<boolean> {
    return this.inTurn(async () => {
      await mkdir(this.folder, { recursive: true, mode: 0o700 });
      await this.delete(movementId);
      await this.makeRoom(jpeg.length);
      const { bavail, bsize } = await statfs(this.folder);
      if (bavail * bsize < LEFT_FREE) return false;
      const kept = { at, bytes: jpeg.length };
      // Held first, so that a file which was only half written is deleted too.
      this.hold(movementId, kept);
      try {
        await writeFile(this.fileOf(movementId, kept), jpeg, {
          mode: OWNER_ONLY,
        });
      } catch (error) {
        await this.delete(movementId);
        throw error;
      }
      return true;
    });
  }

  forget(goes: (movementId: string, at: number) => boolean): Promise<void> {
    return this.inTurn(async () => {
      for (const [id, { at }] of this.kept)
        if (goes(id, at)) await this.delete(id);
    });
  }

  private async makeRoom(bytes: number): Promise<void> {
    for (const oldest of this.kept.keys()) {
      if (this.bytes + bytes <= this.mostBytes) return;
      await this.delete(oldest);
    }
  }

  private hold(movementId: string, kept: Kept): void {
    this.kept.set(movementId, kept);
    this.bytes += kept.bytes;
  }

  private async delete(movementId: string): Promise<void> {
    const kept = this.kept.get(movementId);
    if (!kept) return;
    await rm(this.fileOf(movementId, kept), { force: true });
    this.kept.delete(movementId);
    this.bytes -= kept.bytes;
  }

  private fileOf(movementId: string, { at }: Kept): string {
    return path.join(this.folder, `${at}_${movementId}.jpg`);
  }
}

function noneIfMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code === 'ENOENT') return undefined;
  throw error;
}
