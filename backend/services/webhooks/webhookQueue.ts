import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import type { Barrier } from '../../../domain/barrier';
import type { WebhookTopic } from '../../../domain/webhook';
import type { Context } from '../../context';
import { afterwards, insert, type Change } from '../../database/change';
import { readWebhooks } from '../../database/queries/integrations';
import { highest } from '../../database/queries/streams';
import type { WebhookRow } from '../../database/tables/integrations';
import { newId } from '../../newId';
import type { BarrierStates } from '../barriers/barrierStates';
import { EVENT_DATA, type Subjects } from './events';

export function topicsOf({ events }: WebhookRow): WebhookTopic[] {
  return JSON.parse(events) as WebhookTopic[];
}

/** Stores events for the webhooks that want them. It emits `added` once one is committed. */
export class WebhookQueue extends EventEmitter<{ added: [webhookId: string] }> {
  private subscribers = new Map<WebhookTopic, string[]>();

  private constructor(
    private readonly context: Context,
    private lastSeq: number,
  ) {
    super();
  }

  static async load(context: Context): Promise<WebhookQueue> {
    const { db } = context;
    const queue = new WebhookQueue(
      context,
      await highest(db, 'webhookEvents', 'seq'),
    );
    queue.subscribe(await readWebhooks(db));
    return queue;
  }

  subscribe(webhooks: readonly WebhookRow[]): void {
    this.subscribers = new Map();
    for (const row of webhooks)
      for (const topic of topicsOf(row))
        this.subscribers.set(topic, [
          ...(this.subscribers.get(topic) ?? []),
          row.id,
        ]);
  }

  /** To be committed with the record, so that no crash can keep one and lose the other. */
  add<Topic extends WebhookTopic>(
    topic: Topic,
    change: string,
    subject: () => Subjects[Topic],
  ): Change[] {
    const webhookIds = this.subscribers.get(topic);
    if (!webhookIds) return [];
    const event = {
      id: newId(),
      at: this.context.clock.now(),
      topic,
      change,
      data: JSON.stringify(EVENT_DATA[topic](subject())),
    };
    return webhookIds.flatMap(webhookId => [
      insert('webhookEvents', { seq: ++this.lastSeq, webhookId, ...event }),
      afterwards(() => this.emit('added', webhookId)),
    ]);
  }

  /** For an event that has no commit to join. */
  addAlone<Topic extends WebhookTopic>(
    topic: Topic,
    change: string,
    subject: () => Subjects[Topic],
  ): void {
    const { db, log } = this.context;
    const changes = this.add(topic, change, subject);
    if (changes.length > 0)
      db.commit(changes).catch((err: unknown) =>
        log.warn({ err }, 'An event for a webhook was not stored'),
      );
  }

  /** A barrier's state is no record, and a stop can lose its last change. So each start sends every state. */
  followBarriers(states: BarrierStates): void {
    const add = (change: string, barrier: Barrier): void =>
      this.addAlone('barrier', change, () => barrier);
    for (const barrier of states.all()) add('current', barrier);
    states.on('barrier', (next, previous) => {
      if (!this.subscribers.has('barrier')) return;
      const before = previous && EVENT_DATA.barrier(previous);
      if (!isDeepStrictEqual(before, EVENT_DATA.barrier(next)))
        add('changed', next);
    });
  }
}
