import type { Cancel, Clock } from '../../domain/clock';
import { LARGEST_PICTURE, type ToHubOf } from '../../domain/hubMessages';
import { MINUTE, SECOND } from '../../domain/time';
import { causeOf, type Log } from '../log';
import { isByCamera } from '../readers/sighting';
import type { Camera, Presented } from '../wiring';
import type { Upload } from './upload';

const MOST = { reads: 100, bytes: 2 * LARGEST_PICTURE };
/** Long enough for a short outage, after which the backend asks for those of the denials. */
const KEPT_MS = 10 * MINUTE;
/** Some cameras send the plate first, and the picture in a second message. */
const PICTURE_FOLLOWS_MS = 5 * SECOND;

interface CameraRead {
  channel: string;
  value: string | null;
  at: number;
  picture?: Uint8Array;
  /** The backend has asked for it already. */
  wanted?: boolean;
}

/** Holds the pictures of the latest reads in memory, and uploads only those that the backend asks for. */
export class Pictures {
  readonly stop: Cancel;
  /** By the read's id, oldest first. */
  private readonly reads = new Map<string, CameraRead>();
  /** By channel, so that a dead camera is logged once and not with every read. */
  private readonly lastFailure = new Map<string, string>();

  constructor(
    private readonly upload: Upload | undefined,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.stop = clock.every(MINUTE, () => this.trim());
  }

  noteRead(id: string, channel: string, { method, value }: Presented): void {
    if (!isByCamera(method)) return;
    const at = this.clock.monotonic();
    this.reads.set(id, { channel, value: value ?? null, at });
    this.trim();
  }

  /** Gives the picture to the read that its message caused. That of a mere repeat is dropped. */
  attach(channel: string, value: string | null, picture: Uint8Array): void {
    const since = this.clock.monotonic() - PICTURE_FOLLOWS_MS;
    const [id, read] =
      [...this.reads]
        .reverse()
        .find(([, each]) => each.channel === channel && each.value === value) ??
      [];
    if (!id || !read || read.at < since || read.picture) return;
    if (picture.length > LARGEST_PICTURE) return;
    read.picture = picture;
    if (read.wanted) void this.send(id, channel, async () => picture);
    this.trim();
  }

  answer({ id, channel, still }: ToHubOf<'picture'>, camera?: Camera): void {
    const read = this.reads.get(id);
    const picture = read?.picture;
    const age = this.clock.monotonic() - (read?.at ?? -Infinity);
    if (picture) void this.send(id, channel, async () => picture);
    else if (still && camera) void this.send(id, channel, camera);
    else if (!read || age > PICTURE_FOLLOWS_MS) void this.send(id, channel);
    else {
      read.wanted = true;
      this.clock.after(PICTURE_FOLLOWS_MS - age, () => {
        if (!read.picture) void this.send(id, channel);
      });
    }
  }

  private async send(
    id: string,
    channel: string,
    take?: Camera,
  ): Promise<void> {
    let failure: string | undefined;
    const picture = await take?.().catch((error: unknown) => {
      failure = `The camera of channel ${channel} gave no still: ${causeOf(error)}`;
      return undefined;
    });
    await this.upload?.(id, picture).catch((error: unknown) => {
      failure ??= `A picture of channel ${channel} was not uploaded: ${causeOf(error)}`;
    });
    if (failure && failure !== this.lastFailure.get(channel))
      this.log.warn(failure);
    this.lastFailure.set(channel, failure ?? '');
  }

  private trim(): void {
    const oldest = this.clock.monotonic() - KEPT_MS;
    let bytes = 0;
    for (const { picture } of this.reads.values())
      bytes += picture?.length ?? 0;
    for (const [id, { at, picture }] of this.reads) {
      if (at > oldest && bytes <= MOST.bytes && this.reads.size <= MOST.reads)
        return;
      bytes -= picture?.length ?? 0;
      this.reads.delete(id);
    }
  }
}
