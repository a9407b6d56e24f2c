import { z } from 'zod';
import type { Barrier, BarrierSetup } from '../../domain/barrier';
import { readFrame, type Skipped } from '../../domain/frames';
import {
  fromHub,
  type FromHub,
  type FromHubOf,
} from '../../domain/hubMessages';
import { MINUTE, toIso } from '../../domain/time';
import type { Context } from '../context';
import type { Services } from '../services';
import type { KnownController } from '../services/barriers/connections';
import type { IncidentEvent } from '../services/emergency/incidents';
import type { HubLine, HubSocket } from './hubLines';
import { Backpressure } from './backpressure';

const hubMessage = z.compile(fromHub);
const MAX_COMPLAINTS_PER_MINUTE = 20;

/** The incoming side of one hub's connection. A hub speaks only for its own controller's channels. */
export class HubSession {
  private readonly line: HubLine;
  private readonly backpressure: Backpressure;
  private readonly controllerId: string;
  private complaints = { minute: 0, count: 0 };

  constructor(
    private readonly context: Context,
    private readonly services: Services,
    private readonly controller: KnownController,
    socket: HubSocket,
  ) {
    this.controllerId = controller.row.id;
    this.line = services.hubLines.open(this.controllerId, socket);
    this.backpressure = new Backpressure(socket, context.clock);
  }

  receive(text: string): void {
    if (!this.isCurrent()) return;
    this.controller.connection.heard();
    let skipped = 0;
    const messages = readFrame(text, hubMessage, fault => {
      skipped += 1;
      this.complain(fault);
    });
    this.backpressure.charge({
      bytes: text.length,
      messages: messages.length,
      skipped,
    });
    for (const message of messages) {
      try {
        this.handle(message);
      } catch (error) {
        this.logFailure(message, error);
      }
    }
    this.services.connections.checkLink(this.controller);
  }

  /** Resolves when every message that had arrived is dealt with. */
  closed(): Promise<void> {
    this.services.ruleSender.end(this.controllerId, this.line);
    if (this.isCurrent()) this.services.hubLines.cut(this.controllerId);
    return this.backpressure.settled();
  }

  private isCurrent(): boolean {
    return this.services.hubLines.isCurrent(this.controllerId, this.line);
  }

  private handle(message: FromHub): void {
    const { layout, states, readings, adoption } = this.services;
    switch (message.type) {
      case 'hello':
        return this.greet(message);
      case 'ping':
        this.services.ruleSender.resume(this.controllerId);
        return this.line.send({ type: 'pong', ...this.siteClock() });
      case 'copied':
        return this.services.copies.answered(this.controllerId, message.ok);
      case 'status': {
        this.controller.connection.record(message);
        adoption.examine(this.controllerId, message.channel);
        const barrierId = layout.barrierIdAt(
          this.controllerId,
          message.channel,
        );
        if (barrierId)
          states.refreshStatus(barrierId, tracker => tracker.trustLockReport());
        return;
      }
      case 'reading': {
        const barrierId = layout.barrierIdAt(
          this.controllerId,
          message.channel,
        );
        if (barrierId) readings.record(barrierId, message);
        return;
      }
      case 'ack':
      case 'read':
      case 'event':
        // A failure is left unanswered: the hub keeps the message and sends it again.
        this.backpressure
          .during(this.answer(message))
          .catch((error: unknown) => this.logFailure(message, error));
    }
  }

  private siteClock(): { now: string; timezone: string } {
    return {
      now: toIso(this.context.clock.now()),
      timezone: this.services.settings.current().timezone,
    };
  }

  private greet(hello: FromHubOf<'hello'>): void {
    const { layout } = this.services;
    this.controller.connection.greet(hello);
    this.line.worksAlone = Boolean(hello.copy);
    this.line.welcome(this.siteClock());
    if (hello.copy)
      this.services.ruleSender.start(
        this.controllerId,
        this.line,
        hello.channels.map(({ channel }) => channel),
      );
    for (const { channel } of hello.channels) this.line.sendPolicy(channel);
    for (const channel of layout.channelsOf(this.controllerId).keys())
      this.line.sendPolicy(channel);
    this.services.copies.greeted(this.controller, hello, part =>
      this.services.ruleSender.sendBehind(this.controllerId, this.line, part),
    );
    this.context.feed.publish({ type: 'changed', subject: 'controllers' });
  }

  private async answer(
    message: FromHubOf<'ack' | 'read' | 'event'>,
  ): Promise<void> {
    const { states, dispatch, access } = this.services;
    const { id, channel } = message;
    const barrier =
      states.at(this.controllerId, channel) ?? this.lockedBy(message);
    if (message.type === 'read') {
      return this.line.send({
        type: 'decision',
        id,
        channel,
        ...(barrier
          ? await access.decide(barrier, message)
          : { granted: false, reasonCode: 'barrier_not_covered' }),
      });
    }
    let isStored = true;
    if (!barrier) isStored = await this.recordAtFormerBarrier(message);
    else if (message.type === 'event') await this.record(barrier, message);
    else isStored = await dispatch.acknowledge(barrier, message);
    if (isStored) this.line.send({ type: 'stored', id, channel });
  }

  /** A panic input whose own barrier is gone may still have locked others. */
  private lockedBy(message: FromHub): Barrier | undefined {
    if (message.type !== 'event' || message.kind !== 'panic') return undefined;
    return message.locked?.channels
      .map(channel => this.services.states.at(this.controllerId, channel))
      .find(Boolean);
  }

  /** The barrier may have been moved or deleted while its hub was away. Its passages still count. Resolves to whether the hub may forget the report. */
  private async recordAtFormerBarrier(
    report: FromHubOf<'ack' | 'event'>,
  ): Promise<boolean> {
    const { vacatedChannels, states, dispatch } = this.services;
    const former = vacatedChannels.barrierOf(this.controllerId, report);
    if (!former) return true;
    if (report.type === 'ack')
      return dispatch.acknowledgeAtFormer(former, report);
    if (report.kind === 'panic') return true;
    const moved = states.get(former.id);
    if (moved) await this.record(moved, report);
    else await this.recordMovement(former, report);
    return true;
  }

  private async record(
    barrier: Barrier,
    event: FromHubOf<'event'>,
  ): Promise<void> {
    const { incidents } = this.services;
    incidents.notice(barrier, event);
    const incident = await this.recordMovement(barrier, event);
    if (incident) await incidents.record(barrier, incident);
  }

  /** Stores what the event adds to the history, and hands it back if it is an incident. */
  private async recordMovement(
    barrier: BarrierSetup,
    event: FromHubOf<'event'>,
  ): Promise<IncidentEvent | null> {
    const { access, openings } = this.services;
    switch (event.kind) {
      case 'movement':
        await access.recordEvent(barrier, event);
        return null;
      case 'outcome':
        await openings.recordOutcome(barrier, event);
        return null;
      case 'forced_open':
        return (await openings.recordForced(barrier, event)) ? event : null;
      default:
        return event;
    }
  }

  private complain(skipped: Skipped): void {
    const minute = Math.floor(this.context.clock.monotonic() / MINUTE);
    if (minute !== this.complaints.minute)
      this.complaints = { minute, count: 0 };
    this.complaints.count += 1;
    if (this.complaints.count > MAX_COMPLAINTS_PER_MINUTE) return;
    this.context.log.warn(
      { controllerId: this.controllerId, ...skipped },
      'hub message skipped',
    );
  }

  private logFailure({ type }: FromHub, err: unknown): void {
    this.context.log.error(
      { controllerId: this.controllerId, type, err },
      'hub message failed',
    );
  }
}
