import { stateOf, type Barrier } from '../../../domain/barrier';
import type { HubStatus } from '../../../domain/hubMessages';
import { NIGHT } from '../../../domain/outputs';
import type { PolicyInputs, Resolved } from '../../../domain/policy';
import { securityOf, type OpeningCause } from '../../../domain/security';
import { SECOND, toIso } from '../../../domain/time';
import type { EmergencyRow } from '../../database/tables/site';
import type { ControllerConnection } from './controllerConnection';

const MISMATCH_AFTER_MS = 10 * SECOND;
/** A hub lets the loop settle before it closes. */
const STARTS_CLOSING_WITHIN_MS = 5 * SECOND;

export interface Sources {
  policyInputs: PolicyInputs;
  groupIds: string[];
  locks: EmergencyRow[];
  connection: ControllerConnection;
}

/** Turns what is wanted of one barrier, and what its hub has said, into what the screen may say. */
export class BarrierTracker {
  /** When the view next changes by time alone. */
  dueAt = Infinity;
  /** Set while the hub's "emergency" may still be that of a lock released a moment ago. */
  private lockReportInDoubt = false;
  private opening: { cause: OpeningCause; until: number } | null = null;
  /** When a barrier that is open under an emergency lock should have started to close. */
  private closeBy: number | null = null;
  private disagreeingSince = new Map<string, number>();
  private previous: Barrier | undefined;

  trustLockReport(): void {
    this.lockReportInDoubt = false;
  }

  /** A passage or an escape excuses an open barrier only for its hold time; forcing is named until it closes. */
  noteOpening(cause: OpeningCause, until: number): void {
    this.opening = { cause, until };
  }

  view(
    { policyInputs: { setup }, groupIds, locks, connection }: Sources,
    resolved: Resolved,
    now: number,
  ): Barrier {
    const { link } = connection;
    const report = connection.lastReport(setup.channel);
    const status = report?.status;
    const fresh =
      link === 'connected' ? connection.freshStatus(setup.channel) : null;
    const { lock, outputs: wanted } = resolved.policy;
    const position = status?.position ?? 'unknown';
    const fault = status?.fault || null;
    this.dueAt = Infinity;

    if (lock === 'emergency' && this.previous && this.previous.lock !== lock) {
      this.lockReportInDoubt = fresh?.lock === 'emergency';
    }
    const disagreeing = new Map<string, number>();
    const relay = (name: string, pulseMs = 0): Barrier['nightRelay'] => {
      const on = status?.outputs?.[name] ?? null;
      if (!fresh || on === null || on === (wanted[name]?.on ?? false))
        return { on, mismatch: false };
      const since = Math.min(now, this.disagreeingSince.get(name) ?? now);
      disagreeing.set(name, since);
      return {
        on,
        mismatch: this.hasCome(since + pulseMs + MISMATCH_AFTER_MS, now),
      };
    };
    const openedAs = this.openedAs(position === 'closed', now);
    const overdue = this.isOverdue(fresh, openedAs, now);
    const [oldestLock] = locks;

    // Spelled out: V8 gives each `{ ...setup, more }` a shape of its own, which slows every reader.
    this.previous = {
      id: setup.id,
      controllerId: setup.controllerId,
      channel: setup.channel,
      name: setup.name,
      type: setup.type,
      lat: setup.lat,
      lng: setup.lng,
      place: setup.place,
      scheduleId: setup.scheduleId,
      holdSeconds: setup.holdSeconds,
      leftOpenSeconds: setup.leftOpenSeconds,
      whenForced: setup.whenForced,
      denialsCallDesk: setup.denialsCallDesk,
      whenOffline: setup.whenOffline,
      opensWindowsOffline: setup.opensWindowsOffline,
      loopExitOffline: setup.loopExitOffline,
      escapeRoute: setup.escapeRoute,
      leavesSite: setup.leavesSite,
      panicTarget: setup.panicTarget,
      night: setup.night,
      groupIds,
      state: stateOf({ link, lock, position, fault }),
      modes: resolved.modes,
      position,
      sensed: status?.sensed ?? true,
      lock,
      lockConfirmed:
        (status?.lock ?? 'none') === lock && !this.lockReportInDoubt,
      lockOnSite: status?.lock ?? null,
      link,
      lastSeen: link === 'connected' ? null : toIso(connection.lastSeen),
      offline: connection.offlineAt(setup),
      loopOccupied: status?.loopOccupied ?? null,
      exitWaitingSince:
        link === 'offline' ? null : toIso(report?.exitWaitingSince ?? null),
      exitInput: status?.exitInput ?? null,
      hasCamera: status?.camera ?? null,
      keptOpen: status?.keptOpen ?? null,
      fire: status?.fire ?? false,
      fault,
      readerProblems: status?.readerProblems ?? [],
      wear: status?.wear ?? null,
      emergency: oldestLock
        ? {
            drill: locks.every(each => each.drill),
            since: toIso(oldestLock.startedAt),
            ...securityOf({
              link,
              status: this.lockReportInDoubt ? null : fresh,
              openedAs,
              overdue,
            }),
          }
        : null,
      intent: resolved.intent,
      nightRelay: relay(NIGHT),
      outputs: setup.outputs.map(output =>
        Object.assign(
          relay(output.name, output.kind === 'pulse' ? output.pulseMs : 0),
          output,
        ),
      ),
    };
    this.disagreeingSince = disagreeing;
    return this.previous;
  }

  private openedAs(isClosed: boolean, now: number): OpeningCause | null {
    if (!this.opening) return null;
    const hasShut = isClosed && this.previous?.position !== 'closed';
    const mayExpire = isClosed || this.opening.cause !== 'forced_open';
    if (hasShut || (mayExpire && this.hasCome(this.opening.until, now)))
      this.opening = null;
    return this.opening?.cause ?? null;
  }

  private isOverdue(
    status: HubStatus | null,
    openedAs: OpeningCause | null,
    now: number,
  ): boolean {
    if (
      status?.lock !== 'emergency' ||
      (status.position !== 'open' && status.position !== 'opening') ||
      status.loopOccupied ||
      status.fire ||
      openedAs
    ) {
      this.closeBy = null;
      return false;
    }
    const wasSecured = this.previous?.emergency?.secured;
    this.closeBy ??= wasSecured ? now : now + STARTS_CLOSING_WITHIN_MS;
    return this.hasCome(this.closeBy, now);
  }

  private hasCome(time: number, now: number): boolean {
    if (time > now) this.dueAt = Math.min(this.dueAt, time);
    return time <= now;
  }
}
