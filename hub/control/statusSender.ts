import type { HubStatus } from '../../domain/hubMessages';
import type { Link } from '../link/link';
import type { PersistentState } from '../persistentState';
import type { Closer } from './closer';
import type { Motion } from './motion';
import type { Outputs } from './outputs';
import type { Parts } from './parts';
import type { Requests } from './requests';
import { Sensors } from './sensors';
import type { WearMeter } from './wearMeter';

interface Deps {
  link: Link;
  persistent: PersistentState;
  closer: Closer;
  motion: Motion;
  requests: Requests;
  outputs: Outputs;
  wear: WearMeter;
}

/** Tells the backend a channel's status and its sensors' readings, whenever they change. */
export class StatusSender {
  private readonly sensors: Sensors;
  private lastSent = '';

  constructor(
    private readonly channel: string,
    private readonly parts: Parts,
    private readonly deps: Deps,
  ) {
    this.sensors = new Sensors(parts);
  }

  /** The next review sends everything again. */
  forget(): void {
    this.lastSent = '';
    this.sensors.forget();
  }

  review(): void {
    const { link } = this.deps;
    const status = this.status();
    const text = JSON.stringify(status);
    if (text !== this.lastSent) link.send(status);
    this.lastSent = text;
    for (const reading of this.sensors.due())
      link.send({ type: 'reading', channel: this.channel, ...reading });
  }

  private status(): HubStatus {
    const { wiring, policy, travel, loop, drive } = this.parts;
    const { motion, requests, outputs, wear } = this.deps;
    const { lock } = policy;
    // A locked barrier that is released, or about to leave its switch, must not pass for secured.
    const released =
      lock !== 'none' &&
      (motion.wantsOpen || travel.heading === 'open' || drive.holding);
    return {
      type: 'status',
      channel: this.channel,
      position:
        released && travel.position === 'closed' ? 'opening' : travel.position,
      lock,
      ...policy.lockReport,
      sensed: travel.sensed,
      loopOccupied: loop.wired ? loop.occupied : undefined,
      exitWaiting: requests.exitWaiting,
      fire: motion.fire,
      keptOpen: motion.wantsOpen,
      camera: Boolean(wiring.camera),
      exitInput: Boolean(wiring.inputs.exit ?? wiring.inputs.exitButton),
      fault: this.fault(),
      outputs: outputs.states,
      readerProblems: wiring.readerProblems?.flatMap(
        ({ value }) => value ?? [],
      ),
      wear: wear.report,
    };
  }

  private fault(): string | null {
    const { wiring, policy, travel, loop, drive } = this.parts;
    const { persistent, closer } = this.deps;
    return (
      wiring.troubles.find(trouble => trouble.value)?.value ??
      (wiring.inputs.fault?.value
        ? 'The gate operator reports a fault'
        : null) ??
      travel.fault ??
      loop.fault ??
      (wiring.inputs.fire?.value === null
        ? 'The fire input cannot be read'
        : null) ??
      drive.fault ??
      closer.fault ??
      (persistent.lost && !policy.known
        ? 'The hub lost its stored data. Only the fire input and the exits open'
        : null) ??
      persistent.trouble.value
    );
  }
}
