import type { CopyTime } from '../../domain/copy/decide';
import type { BodyOf, CopyReader, RecordKind } from '../../domain/copy/records';
import type { FromHubOf, ToHubOf } from '../../domain/hubMessages';
import { DAY, MINUTE } from '../../domain/time';
import { causeOf, type Log } from '../log';
import type { PersistentState } from '../persistentState';
import type { TrustedTime } from '../time/trustedTime';
import type { CopyStore, Row } from './copyStore';

const STAMP = 'stamp';
const CONTACT = 'copyContact';
/** A restart may thus make the copy lapse this much early. */
const SAVE_CONTACT_EVERY_MS = MINUTE;

/** The hub's copy of what its barriers need, and how old it is. */
export class Copy implements CopyReader {
  private contactAt: number | null;
  private savedContactAt = -Infinity;
  /** The present connection has brought the copy up to date, and nothing has failed since. */
  private inStep = false;
  private connection = 0;
  private storing = Promise.resolve();

  constructor(
    private readonly store: CopyStore,
    private readonly persistent: PersistentState,
    private readonly trustedTime: TrustedTime,
    private readonly log: Log,
  ) {
    this.contactAt = persistent.recall<number>(CONTACT) ?? null;
  }

  /** Throws if the file turns out to be damaged. From then on the copy is empty. */
  get<Kind extends RecordKind>(kind: Kind, id: string): BodyOf<Kind> | null {
    const text = this.store.get(`${kind}/${id}`);
    return text === undefined ? null : (JSON.parse(text) as BodyOf<Kind>);
  }

  /** As `get`, for a caller that does without the record if it cannot be read. */
  find<Kind extends RecordKind>(kind: Kind, id: string): BodyOf<Kind> | null {
    return this.orNull(() => this.get(kind, id));
  }

  /** The backend's name for the state that the copy is in. */
  stamp(): string | null {
    return this.orNull(() => this.store.get(STAMP) ?? null);
  }

  /** Null with no copy. */
  time(): CopyTime | null {
    const site = this.find('site', '');
    const at = this.trustedTime.earliest();
    if (!site || at === null || this.contactAt === null) return null;
    return {
      at,
      trusted: this.trustedTime.now() !== null,
      lapsesAt: this.contactAt + site.offlineDays * DAY,
    };
  }

  get isInStep(): boolean {
    return this.inStep;
  }

  connectionOpened(): void {
    this.connection += 1;
    this.inStep = false;
  }

  backendAnswered(): void {
    const now = this.trustedTime.now();
    if (now === null) return;
    // A date that was set back must not lengthen the copy's life.
    if (!this.inStep && now >= (this.contactAt ?? now)) return;
    this.contactAt = now;
    if (Math.abs(now - this.savedContactAt) < SAVE_CONTACT_EVERY_MS) return;
    this.savedContactAt = now;
    this.persistent.keep(CONTACT, now);
  }

  /** Stores a part, and confirms it only on the connection that brought it. */
  take(
    part: ToHubOf<'copy'>,
    confirm: (answer: FromHubOf<'copied'>) => void,
  ): void {
    const { connection } = this;
    this.storing = this.storing.then(async () => {
      const ok = await this.write(part).then(
        () => true,
        (error: unknown) => {
          this.log.warn(`Cannot store the copy: ${causeOf(error)}`);
          return false;
        },
      );
      if (connection !== this.connection) return;
      if (!ok || part.stamp) this.inStep = ok;
      this.backendAnswered();
      confirm({ type: 'copied', ok });
    });
  }

  /** Resolves once nothing is being written. */
  stop(): Promise<void> {
    this.connectionOpened();
    return this.storing;
  }

  /** Until its last part a change leaves no stamp, so one that breaks off is followed by a whole copy. */
  private async write({
    whole,
    first,
    stamp,
    records,
  }: ToHubOf<'copy'>): Promise<void> {
    const rows: Row[] = records.map(({ kind, id, alias, body }) => ({
      key: `${kind}/${id}`,
      alias: alias && `${kind}/${alias}`,
      text: body && JSON.stringify(body),
    }));
    rows.push({ key: STAMP, text: stamp });
    if (!whole) return this.store.change(rows);
    if (first) await this.store.begin();
    this.store.add(rows);
    if (stamp) await this.store.finish();
  }

  private orNull<Value>(read: () => Value): Value | null {
    try {
      return read();
    } catch {
      return null;
    }
  }
}
