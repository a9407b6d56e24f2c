import type { PersistentState } from '../persistentState';
import type { DriveResult } from './drive';
import type { Parts } from './parts';
import { CLEAR_MS, CONVOY_CLEAR_MS } from './passage';

/**
 * Closes what the hub opened, and whatever stands open under a lock. Each cause gives one attempt: a gate
 * that turns back on an obstacle is not driven into it again.
 */
export class Closer {
  /** It opened under a lock, and not by the hub's doing. */
  private forced = false;
  /** The hub has yet to close it. This is kept on disk, so that a restart does not leave it open for good. */
  private owed: boolean;
  /** One attempt to close may be made. */
  private armed = true;
  private driving = false;
  private restingUntil = 0;

  constructor(
    private readonly parts: Parts,
    private readonly persistent: PersistentState,
    private readonly key: string,
    owedAtStart: boolean,
  ) {
    this.owed = owedAtStart;
  }

  get fault(): string | null {
    const { missed } = this.parts.travel;
    if (missed === 'open') return 'Did not open when told to';
    return missed && !this.armed && !this.forced
      ? 'Did not close when told to'
      : null;
  }

  restUntil(time: number): void {
    this.restingUntil = time;
  }

  opened(): void {
    this.owe(true);
    this.armed = true;
    this.restingUntil = 0;
  }

  /** A lock was set. With no switch to say otherwise, the barrier may be open. */
  lockAsked(): void {
    if (!this.parts.travel.isShut) this.opened();
  }

  /** Allows one more attempt to close: after a vehicle made the gate turn back, or when a lock is sent again. */
  tryAgain(): void {
    this.armed = true;
  }

  /** A barrier that is forced open is closed again only under a lock. */
  forcedOpen(): void {
    if (this.parts.policy.lock === 'none') return;
    this.forced = true;
    this.opened();
  }

  async closeNow(wanted: () => boolean): Promise<DriveResult> {
    const { travel, drive } = this.parts;
    this.opened();
    if (!travel.sensed || travel.position !== 'closed')
      return this.shut(wanted);
    drive.release();
    return 'done';
  }

  /** To be called only while nothing wants the barrier open. */
  review(wanted: () => boolean): void {
    const { wiring, policy, travel, loop, drive, scheduler } = this.parts;
    if (travel.sensed && travel.position === 'closed') {
      drive.release();
      this.forced = false;
      if (travel.isShut) this.owe(false);
      return;
    }
    if (
      !scheduler.passed(this.restingUntil) ||
      !loop.clearFor(policy.convoy ? CONVOY_CLEAR_MS : CLEAR_MS)
    )
      return;
    drive.release();
    const due = this.owed || (policy.lock !== 'none' && travel.sensed);
    if (
      !due ||
      !this.armed ||
      this.driving ||
      !drive.reachable ||
      wiring.inputs.fault?.value
    )
      return;
    if (
      travel.sensed &&
      (travel.position === 'closing' || travel.heading === 'closed')
    )
      return;
    // Wait until it stands fully open if it was forced, as it may still be driven, or if a step pulse would stop it.
    const mustStandOpen =
      this.forced || (drive.canShut && !drive.contacts.close);
    if (
      !mustStandOpen ||
      (travel.position === 'open' && travel.heading === null)
    )
      void this.shut(wanted);
  }

  private async shut(wanted: () => boolean): Promise<DriveResult> {
    const { travel, loop, drive, scheduler } = this.parts;
    this.driving = true;
    this.armed = false;
    const result = await drive.shut(() => wanted() && !loop.occupied);
    this.driving = false;
    // A close contact, unlike a step contact, can safely be made again once its device is back.
    const again =
      result === 'device_fault' && drive.contacts.close && !drive.reachable;
    if (result === 'withdrawn' || result === 'later' || again)
      this.armed = true;
    if (result === 'done' && !travel.sensed) this.owe(false);
    scheduler.changed();
    return result;
  }

  private owe(owed: boolean): void {
    if (owed !== this.owed) this.persistent.keep(this.key, owed);
    this.owed = owed;
  }
}
