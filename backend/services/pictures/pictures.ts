import { EventEmitter } from 'node:events';
import type { Barrier } from '../../../domain/barrier';
import type { Cancel } from '../../../domain/clock';
import type { Movement } from '../../../domain/movement';
import { abilitiesOf } from '../../../domain/roles';
import { fromIso, SECOND } from '../../../domain/time';
import type { Context } from '../../context';
import type { HubLines } from '../../links/hubLines';
import { newId } from '../../newId';
import { found, Refusal } from '../../refusal';
import type { BarrierStates } from '../barriers/barrierStates';
import type { MovementReader } from '../movements/movementReader';
import type { MovementChange, MovementLog } from '../movements/movementLog';
import { oneAtATime } from '../oneAtATime';
import type { PictureFolder } from './pictureFolder';
import { shrink } from './shrink';

interface Deps {
  folder: PictureFolder;
  states: BarrierStates;
  movements: MovementReader;
  movementLog: MovementLog;
  hubLines: HubLines;
}

const STILL_WITHIN_MS = 8 * SECOND;
const PICTURE_WITHIN_MS = 30 * SECOND;
/** A still that is taken later than this would show somebody else. */
const STILL_SHOWS_MOVEMENT_MS = 5 * SECOND;
const MOST_AWAITED = { ofOneHub: 8, inAll: 64 };

interface Awaited {
  controllerId: string;
  cancel: Cancel;
  /** Null if there is none to be had. */
  take(jpeg: Buffer | null): Promise<void> | void;
}

function isException({ result, method }: Movement): boolean {
  return result !== 'granted' || method === 'cloud';
}

/**
 * Asks hubs for the pictures that are wanted, so that all others never leave the site. A hub
 * uploads each one apart from its control link, and nothing waits for it.
 */
export class Pictures extends EventEmitter<{ kept: [movementId: string] }> {
  private readonly awaited = new Map<string, Awaited>();
  /** By barrier: desks that ask at the same moment share one still. */
  private readonly stills = new Map<string, Promise<Buffer | null>>();
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    super();
    deps.movementLog.on('movement', change => this.follow(change));
  }

  async stop(): Promise<void> {
    for (const id of [...this.awaited.keys()]) await this.end(id)?.take(null);
    await this.inTurn(() => Promise.resolve());
  }

  has(movementId: string): boolean {
    return this.deps.folder.has(movementId);
  }

  ofMovement(movementId: string): Promise<Buffer | undefined> {
    return this.deps.folder.read(movementId);
  }

  /** It is not kept. */
  async still(barrierId: string): Promise<Buffer> {
    const barrier = found(this.deps.states.get(barrierId), 'barrier');
    if (!barrier.hasCamera)
      throw new Refusal(404, 'no_camera', 'This barrier has no camera');
    if (barrier.link !== 'connected')
      throw new Refusal(409, 'controller_offline', 'The controller is offline');
    const still =
      this.stills.get(barrierId) ??
      new Promise<Buffer | null>(take =>
        this.ask(barrier, { id: newId(), still: true }, STILL_WITHIN_MS, take),
      ).finally(() => this.stills.delete(barrierId));
    this.stills.set(barrierId, still);
    const jpeg = await still;
    if (!jpeg)
      throw new Refusal(503, 'camera_silent', 'The camera gave no picture');
    return jpeg;
  }

  /** A hub may upload only what it was asked for. */
  requireAwaited(controllerId: string, id: string): void {
    if (this.awaited.get(id)?.controllerId !== controllerId)
      throw new Refusal(404, 'not_found', 'No such picture is awaited');
  }

  /** An empty upload says that the hub has none. */
  receive(id: string, upload: Buffer | undefined): Promise<void> {
    return this.inTurn(async () => {
      let jpeg: Buffer | null = null;
      try {
        if (upload?.length && this.awaited.has(id)) jpeg = await shrink(upload);
      } finally {
        await this.end(id)?.take(jpeg);
      }
    });
  }

  /** For erasure. It also calls off those that are on their way. */
  async erase(movementIds: ReadonlySet<string>): Promise<void> {
    for (const id of [...this.awaited.keys()])
      if (movementIds.has(id)) this.end(id);
    await this.inTurn(() => this.deps.folder.forget(id => movementIds.has(id)));
  }

  forgetBefore(time: number): Promise<void> {
    return this.deps.folder.forget((_, at) => at < time);
  }

  private follow({ change, movement }: MovementChange): void {
    const { hours, keptFor } = this.context.config.pictures;
    const { id, barrierId, method, flagged } = movement;
    if (hours === 0 || change === 'outcome' || change === 'turned_away') return;
    if (keptFor === 'exceptions' && !isException(movement)) return;
    const barrier = this.deps.states.get(barrierId);
    if (!barrier || barrier.hasCamera === null) return;
    if (this.has(id) || this.awaited.has(id)) return;

    const at = fromIso(movement.at);
    const still =
      barrier.hasCamera &&
      !flagged &&
      this.context.clock.now() - at <= STILL_SHOWS_MOVEMENT_MS;
    const byCamera = method === 'anpr' || method === 'vehicle_ai';
    if ((!still && !byCamera) || this.isSwamped(barrier.controllerId)) return;
    this.ask(barrier, { id, still }, PICTURE_WITHIN_MS, async jpeg => {
      if (jpeg) await this.keep(id, at, jpeg);
    });
  }

  private isSwamped(controllerId: string): boolean {
    return (
      this.awaited.size >= MOST_AWAITED.inAll ||
      [...this.awaited.values()].filter(
        each => each.controllerId === controllerId,
      ).length >= MOST_AWAITED.ofOneHub
    );
  }

  private ask(
    { controllerId, channel }: Barrier,
    request: { id: string; still: boolean },
    withinMs: number,
    take: Awaited['take'],
  ): void {
    const cancel = this.context.clock.after(
      withinMs,
      () => void this.end(request.id)?.take(null),
    );
    this.awaited.set(request.id, { controllerId, cancel, take });
    this.deps.hubLines.send(controllerId, {
      type: 'picture',
      channel,
      ...request,
    });
  }

  private end(id: string): Awaited | undefined {
    const awaited = this.awaited.get(id);
    awaited?.cancel();
    this.awaited.delete(id);
    return awaited;
  }

  private async keep(id: string, at: number, jpeg: Buffer): Promise<void> {
    const { folder, movements } = this.deps;
    if (!(await folder.add(id, at, jpeg)))
      return this.context.log.warn('The disk is too full to keep a picture');
    this.emit('kept', id);
    const { checks: _, ...movement } = await movements.get(
      { abilities: abilitiesOf('admin') },
      id,
    );
    this.context.feed.publish({ type: 'movement', movement });
  }
}
