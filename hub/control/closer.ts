import type { PersistentState } from '../persistentState';
import type { Outcome } from './drive';
import type { Parts } from './parts';
import { CLEAR_MS, CONVOY_CLEAR_MS } from './passage';

/**
 * Closes what the hub opened, and whatever stands open under a lock. Each cause gives one attempt: a gate
 * that turns back on an obstacle is not driven into it again.
 */
export class Closer {
  /** It opened under a lock, and not by the hub's doing. */
  forced = false;
  /** Kept on disk, so that a restart does not leave the barrier open for good. */
  private owed: boolean;
  private armed = true;
  private driving = false;
  private restingUntil = 0;
  private wasShut: boolean;

  constructor(
    private readonly parts: Parts,
    private readonly memory: PersistentState,
    private readonly key: string,
    owedAtStart: boolean,
  ) {
    this.owed = owedAtStart;
    this.wasShut = this.isShut;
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
    if (!this.isShut) this.opened();
  }

  /** A vehicle on the loop explains a gate that turned back; that, or a lock asked for again, earns another attempt. */
  tryAgain(): void {
    this.armed = true;
  }

  /** True once, when the barrier has left its closed position under a lock with nothing to explain it. */
  noticeForcing(wantsOpen: boolean): boolean {
    const { orders, travel } = this.parts;
    const left =
      this.wasShut &&
      travel.position !== 'closed' &&
      travel.position !== 'unknown';
    const forced =
      left && orders.lock !== 'none' && !wantsOpen && travel.heading !== 'open';
    if (travel.position !== 'unknown') this.wasShut = this.isShut;
    if (this.isShut) this.forced = false;
    if (forced) {
      this.forced = true;
      this.opened();
    }
    return forced;
  }

  async closeNow(wanted: () => boolean): Promise<Outcome> {
    const { travel, drive } = this.parts;
    this.opened();
    if (!travel.sensed || travel.position !== 'closed')
      return this.shut(wanted);
    drive.release();
    return 'done';
  }

  /** To be called only while nothing wants the barrier open. */
  review(wanted: () => boolean): void {
    const { wiring, orders, travel, loop, drive, pacer } = this.parts;
    if (travel.sensed && travel.position === 'closed') {
      drive.release();
      if (this.isShut) this.owe(false);
      return;
    }
    if (
      !pacer.passed(this.restingUntil) ||
      !loop.clearFor(orders.convoy ? CONVOY_CLEAR_MS : CLEAR_MS)
    )
      return;
    drive.release();
    const due = this.owed || (orders.lock !== 'none' && travel.sensed);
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
    // Whatever forced it is still driving it, and a step contact needs the gate at rest.
    const mustStandOpen =
      this.forced || (drive.canShut && !drive.contacts.close);
    if (
      !mustStandOpen ||
      (travel.position === 'open' && travel.heading === null)
    )
      void this.shut(wanted);
  }

  private get isShut(): boolean {
    const { sensed, position, heading } = this.parts.travel;
    return sensed && position === 'closed' && heading !== 'open';
  }

  private async shut(wanted: () => boolean): Promise<Outcome> {
    const { travel, loop, drive, pacer } = this.parts;
    this.driving = true;
    this.armed = false;
    const outcome = await drive.shut(() => wanted() && !loop.occupied);
    this.driving = false;
    // A close contact, unlike a step contact, can safely be made again once its device is back.
    const again =
      outcome === 'device_fault' && drive.contacts.close && !drive.reachable;
    if (outcome === 'withdrawn' || outcome === 'later' || again)
      this.armed = true;
    if (outcome === 'done' && !travel.sensed) this.owe(false);
    pacer.changed();
    return outcome;
  }

  private owe(owed: boolean): void {
    if (owed !== this.owed) this.memory.keep(this.key, owed);
    this.owed = owed;
  }
}
