import { randomBytes } from 'node:crypto';
import {
  webhookTopic,
  type NewWebhook,
  type Webhook,
  type WebhookInput,
  type WebhookResult,
} from '../../../domain/webhook';
import type { Context } from '../../context';
import {
  afterwards,
  deleteRows,
  insert,
  updateRows,
  type Change,
} from '../../database/change';
import { readWebhooks } from '../../database/queries/integrations';
import type { WebhookRow } from '../../database/tables/integrations';
import { newId } from '../../newId';
import type { Principal } from '../../principal';
import { found } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity, Edit } from '../activity/activity';
import type { Alerts } from '../alerts';
import { oneAtATime } from '../oneAtATime';
import { refuseUnusable } from './receiver';
import { NEVER_SENT, Sender } from './sender';
import { topicsOf, type WebhookQueue } from './webhookQueue';

interface Deps {
  webhookQueue: WebhookQueue;
  alerts: Alerts;
  settings: SiteSettings;
  activity: Activity;
}

type Settings = Required<WebhookInput>;

function settingsOf(row: WebhookRow): Settings {
  return {
    name: row.name,
    url: row.url,
    events: topicsOf(row),
    includePersonalData: row.includePersonalData === 1,
    active: row.active === 1,
  };
}

function columnsOf(
  input: WebhookInput,
): Omit<WebhookRow, 'id' | 'secret' | 'status'> {
  return {
    name: input.name,
    url: input.url,
    events: JSON.stringify(
      webhookTopic.options.filter(topic => input.events.includes(topic)),
    ),
    includePersonalData: Number(input.includePersonalData ?? false),
    active: Number(input.active ?? true),
  };
}

/** Many receivers put a secret in the path, so the log says only that it changed. */
function logged(row: WebhookRow): object {
  const { url, ...rest } = settingsOf(row);
  const { origin, pathname, search } = new URL(url);
  return { ...rest, origin, secretPath: pathname + search };
}

function describe({ row, status, waiting }: Sender): Webhook {
  const { lastResult, dropped } = status;
  return { id: row.id, ...settingsOf(row), lastResult, waiting, dropped };
}

/** The webhooks that admins set up, each with its sender, and the warning about those that fail. */
export class Webhooks {
  private readonly senders = new Map<string, Sender>();
  private readonly edits = oneAtATime();
  private readonly warnings = oneAtATime();
  /** The names in the warning, as JSON. */
  private warnedOf: string | undefined;

  private constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {
    deps.webhookQueue.on('added', id => this.senders.get(id)?.noteAdded());
  }

  static async load(context: Context, deps: Deps): Promise<Webhooks> {
    const webhooks = new Webhooks(context, deps);
    for (const row of await readWebhooks(context.db))
      webhooks.start(row).wake();
    await webhooks.reviewWarning();
    return webhooks;
  }

  async stop(): Promise<void> {
    await Promise.all(Array.from(this.senders.values(), each => each.stop()));
  }

  list(): Webhook[] {
    return Array.from(this.senders.values(), describe);
  }

  get(id: string): Webhook {
    return describe(this.sender(id));
  }

  test(id: string): Promise<WebhookResult> {
    return this.sender(id).test();
  }

  async create(input: WebhookInput, principal: Principal): Promise<NewWebhook> {
    await refuseUnusable(input.url);
    const secret = `whsec_${randomBytes(32).toString('base64')}`;
    const row = {
      id: newId(),
      ...columnsOf(input),
      secret: this.context.secrets.seal(secret),
      status: JSON.stringify(NEVER_SENT),
    };
    await this.commit(
      principal,
      row,
      { after: logged(row), granted: logged(row) },
      [insert('webhooks', row), afterwards(() => this.start(row))],
    );
    return { ...this.get(row.id), secret };
  }

  update(
    id: string,
    input: Partial<WebhookInput>,
    principal: Principal,
  ): Promise<Webhook> {
    return this.edits(async () => {
      const sender = this.sender(id);
      const { row } = sender;
      if (input.url && input.url !== row.url) await refuseUnusable(input.url);
      const columns = columnsOf({ ...settingsOf(row), ...input });
      const next = { ...row, ...columns };
      await this.commit(
        principal,
        next,
        { before: logged(row), after: logged(next) },
        [
          updateRows('webhooks', { id }, columns),
          afterwards(() => sender.change(next)),
        ],
      );
      return describe(sender);
    });
  }

  remove(id: string, principal: Principal): Promise<void> {
    return this.edits(async () => {
      const sender = this.sender(id);
      await this.commit(principal, sender.row, { before: logged(sender.row) }, [
        deleteRows('webhooks', { id }),
        deleteRows('webhookEvents', { webhookId: id }),
        afterwards(() => this.senders.delete(id)),
      ]);
      await sender.stop();
      await this.reviewWarning();
    });
  }

  private sender(id: string): Sender {
    return found(this.senders.get(id), 'webhook');
  }

  private start(row: WebhookRow): Sender {
    const sender = new Sender(this.context, row, () => this.reviewWarning());
    this.senders.set(row.id, sender);
    return sender;
  }

  private commit(
    principal: Principal,
    row: WebhookRow,
    edit: Edit,
    changes: Change[],
  ): Promise<void> {
    const { db, feed } = this.context;
    const { activity, webhookQueue } = this.deps;
    return db.commit([
      ...changes,
      ...activity.edit(principal, 'webhook', row, edit),
      afterwards(() => {
        webhookQueue.subscribe(
          Array.from(this.senders.values(), sender => sender.row),
        );
        feed.publish({ type: 'changed', subject: 'webhooks' });
      }),
    ]);
  }

  private reviewWarning(): Promise<void> {
    const { alerts, settings } = this.deps;
    return this.warnings(async () => {
      const webhooks = [...this.senders.values()]
        .filter(sender => sender.needsAttention())
        .map(({ row }) => row.name);
      if (JSON.stringify(webhooks) === this.warnedOf) return;
      await this.context.db.commit(
        webhooks.length > 0
          ? alerts.raiseForSite({
              code: 'webhook_failing',
              name: settings.current().siteName,
              facts: { webhooks },
            })
          : alerts.clearForSite('webhook_failing'),
      );
      this.warnedOf = JSON.stringify(webhooks);
    });
  }
}
