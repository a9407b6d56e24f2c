import { createHmac } from 'node:crypto';
import { isEntryUnused } from '../../domain/access/entries';
import { keypadAt, KeypadLimit } from '../../domain/access/keypadLimit';
import { lookupOf, type Lookup } from '../../domain/access/matching';
import type { BarrierType } from '../../domain/barrier';
import type { Clock } from '../../domain/clock';
import { decideFromCopy } from '../../domain/copy/decide';
import { COPY_DIGEST_LENGTH } from '../../domain/copy/records';
import type { HubDecision, ToHubOf } from '../../domain/hubMessages';
import type { MovementOutcome } from '../../domain/movement';
import { toIso } from '../../domain/time';
import type { Lock, MovementMethod, ReasonCode } from '../../domain/vocabulary';
import { causeOf, type Log } from '../log';
import type { PersistentState } from '../persistentState';
import type { Presented } from '../wiring';
import type { Copy } from './copy';
import { OfflineEntries } from './entries';

export interface Verdict {
  granted: boolean;
  reasonCode: ReasonCode;
  decision: HubDecision;
}

interface Place {
  channel: string;
  lock: Lock;
}

/** Decides reads from the copy, and keeps what the backend would: wrong PINs and entries. */
export class OfflineAccess {
  private readonly keypads = new KeypadLimit();
  private readonly entries: OfflineEntries;
  /** The records of the PINs that the backend has recognised here. On disk, this would give the PINs away. */
  private readonly pinRecords = new Map<string, string>();
  /** How each counted entry was presented, until its outcome is known. */
  private readonly opening = new Map<string, MovementMethod>();
  private reportedEntries: string[] = [];

  constructor(
    private readonly copy: Copy,
    persistent: PersistentState,
    private readonly clock: Clock,
    private readonly log: Log,
  ) {
    this.entries = new OfflineEntries(persistent);
  }

  /** Null where the copy cannot decide. A grant is counted as an entry at once. */
  decide(id: string, read: Presented, place: Place): Verdict | null {
    try {
      return this.fromCopy(id, read, place);
    } catch (error) {
      this.log.warn(`Cannot decide from the copy: ${causeOf(error)}`);
      return null;
    }
  }

  /** Learns from the backend's answer to a read. One that the copy has `tried` is counted already. */
  heard(
    read: Presented,
    { channel, reasonCode, pinRecord }: ToHubOf<'decision'>,
    tried: boolean,
  ): void {
    if (read.method !== 'pin') return;
    const key = lookupIn('', read).credential?.key;
    if (key && pinRecord) this.pinRecords.set(key, pinRecord);
    if (reasonCode === 'unknown_credential' && !tried)
      this.keypads.countWrong(
        keypadAt(channel, read.direction),
        this.clock.monotonic(),
      );
  }

  /** For a grant that the barrier did not carry out. */
  notOpened(id: string): void {
    this.opening.delete(id);
    this.entries.forget(id);
  }

  concluded(id: string, outcome: MovementOutcome, type: BarrierType): void {
    const method = this.opening.get(id);
    if (this.opening.delete(id) && isEntryUnused(outcome, method ?? null, type))
      this.entries.forget(id);
  }

  /** Call it at each ping's answer. By the next one, the copy counts the entries that the backend had stored. */
  backendAnswered(allReported: boolean): void {
    const settled = allReported && this.copy.isInStep;
    if (settled) this.reportedEntries.forEach(id => this.entries.forget(id));
    this.reportedEntries = settled ? this.entries.movementIds() : [];
  }

  private fromCopy(
    id: string,
    read: Presented,
    { channel, lock }: Place,
  ): Verdict | null {
    const site = this.copy.get('site', '');
    const time = this.copy.time();
    if (!site?.digestKey || !time) return null;
    const { digestKey } = site;
    const { method, direction } = read;
    const lookup = lookupIn(site.country, read);
    const isPin = method === 'pin';
    const keypad = keypadAt(channel, direction);
    const blockedUntil = (): number | null => {
      const left = this.keypads.blockedFor(keypad, this.clock.monotonic());
      return left > 0 ? time.at + left : null;
    };
    const made = decideFromCopy(this.copy, {
      channel,
      lookup,
      idOf: key =>
        isPin
          ? (this.pinRecords.get(key) ?? '')
          : createHmac('sha256', digestKey)
              .update(key)
              .digest('base64url')
              .slice(0, COPY_DIGEST_LENGTH),
      direction,
      time,
      lock,
      keypad: isPin ? { blockedUntil: blockedUntil() } : null,
      entriesOf: permission => this.entries.of(permission),
    });
    if (!made) return null;

    const { granted, reasonCode, checks, match } = made;
    // A PIN that the hub cannot check counts as wrong, or the ones that it knows could be found by trying.
    const blocksKeypad =
      isPin &&
      !match &&
      this.keypads.countWrong(keypad, this.clock.monotonic());
    const isUnchecked =
      isPin && !this.pinRecords.has(lookup.credential?.key ?? '');
    if (isUnchecked && reasonCode === 'unknown_credential' && !blocksKeypad)
      return null;
    if (granted && match && match.maxEntries !== null && direction !== 'out') {
      this.entries.count(id, match);
      this.opening.set(id, method);
    }
    return {
      granted,
      reasonCode:
        isUnchecked && reasonCode === 'unknown_credential'
          ? 'controller_offline'
          : reasonCode,
      decision: {
        checks: checks.filter(
          ({ check }) => !isUnchecked || check !== 'credential',
        ),
        permissionId: match?.id,
        holder: match?.holder,
        credentialId: match?.credential?.id,
        keypadBlockedUntil: blocksKeypad ? toIso(blockedUntil()) : undefined,
      },
    };
  }
}

/** The hub lacks the backend's key for secrets, so they stand for themselves. */
function lookupIn(country: string, read: Presented): Lookup {
  return lookupOf(read, country, secret => secret);
}
