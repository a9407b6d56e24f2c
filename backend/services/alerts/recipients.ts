import {
  CHANNEL_SETTING,
  recipientInput,
  type Delivery,
  type Recipient,
  type RecipientChanges,
  type RecipientInput,
} from '../../../domain/recipient';
import type { Principal } from '../../principal';
import type { Change } from '../../database/change';
import { compose } from '../../delivery/compose';
import type { Outbox } from '../../delivery/outbox';
import type { Context } from '../../context';
import { newId } from '../../newId';
import { found, invalid, Refusal } from '../../refusal';
import type { SiteSettings } from '../accounts/settings';
import type { Activity } from '../activity/activity';
import { oneAtATime } from '../oneAtATime';
import type { AddressBook, Entry, Setup } from './addressBook';
import { alertOf, rowOf } from './alertRow';

interface Deps {
  book: AddressBook;
  outbox: Outbox;
  activity: Activity;
  settings: SiteSettings;
}

export class Recipients {
  /** Edits run one after another, so that each checks for duplicates against the last. */
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  list(): Recipient[] {
    return this.deps.book.all().map(entry => this.get(entry.id));
  }

  get(id: string): Recipient {
    return {
      ...found(this.deps.book.get(id), 'recipient'),
      waiting: this.deps.outbox.waitingFor(id).length,
    };
  }

  create(input: RecipientInput, principal: Principal): Promise<Recipient> {
    return this.inTurn(() => this.save(principal, undefined, input));
  }

  update(
    id: string,
    changes: RecipientChanges,
    principal: Principal,
  ): Promise<Recipient> {
    return this.inTurn(() => {
      const before = this.get(id);
      const merged = recipientInput.safeParse({ ...before, ...changes });
      if (!merged.success)
        throw invalid(
          'address',
          merged.error.issues.map(issue => issue.message).join(', '),
        );
      return this.save(principal, before, merged.data);
    });
  }

  remove(id: string, principal: Principal): Promise<void> {
    const { book, outbox } = this.deps;
    return this.inTurn(() => {
      const before = this.get(id);
      return this.context.db.commit([
        ...book.remove(id),
        ...outbox.discard(id),
        ...this.logEdit(principal, before, before),
      ]);
    });
  }

  /** Tries once and waits for the answer, so that the admin sees at once whether the channel works. */
  async sendTest(id: string): Promise<Recipient> {
    const { book, outbox, settings } = this.deps;
    const recipient = this.get(id);
    const send = book.senderFor(id);
    if (!send) {
      throw new Refusal(
        409,
        'channel_not_configured',
        `Set ${CHANNEL_SETTING[recipient.channel]} on the backend first`,
      );
    }

    const name = settings.current().siteName;
    const alert = alertOf(
      rowOf({ code: 'test', name }, newId(), this.context.clock.now()),
    );
    const tried = await outbox.attempt(() =>
      send(
        compose(
          [{ alert, controllers: () => [] }],
          { ...recipient, afterMinutes: null },
          settings.current(),
        ),
      ),
    );
    const result: Delivery = {
      ...tried,
      status: tried.status === 'sent' ? 'sent' : 'failed',
    };
    await this.context.db.commit(book.delivered(id, result));
    outbox.wake(id);
    return this.get(id);
  }

  expireMessages(before: number): Change[] {
    return this.deps.outbox.discardBefore(before);
  }

  rewriteHeldMessages(rewrite: (text: string) => string): void {
    this.deps.outbox.rewriteTexts(rewrite);
  }

  private async save(
    principal: Principal,
    before: Entry | undefined,
    input: RecipientInput,
  ): Promise<Recipient> {
    const { book, outbox } = this.deps;
    const after: Setup = {
      ...input,
      id: before?.id ?? newId(),
      isServiceProvider: input.isServiceProvider ?? false,
      language: input.language ?? 'en',
      afterMinutes: input.afterMinutes ?? null,
      lastDelivery:
        before?.address === input.address ? before.lastDelivery : null,
    };
    if (
      book
        .all()
        .some(other => other.id !== after.id && other.address === after.address)
    ) {
      const message = 'This address is already a recipient';
      throw new Refusal(409, 'recipient_exists', message, {
        fields: { address: message },
      });
    }

    await this.context.db.commit([
      ...book.save(after),
      ...this.logEdit(principal, after, before, after),
    ]);
    outbox.wake(after.id);
    return this.get(after.id);
  }

  private logEdit(
    principal: Principal,
    { id, address }: Setup,
    before?: Setup,
    after?: Setup,
  ): Change[] {
    return this.deps.activity.edit(
      principal,
      'recipient',
      { id, name: address },
      { before: before && editable(before), after: after && editable(after) },
    );
  }
}

function editable({
  channel,
  address,
  severities,
  isServiceProvider,
  language,
  afterMinutes,
}: Setup): RecipientInput {
  return {
    channel,
    address,
    severities,
    isServiceProvider,
    language,
    afterMinutes,
  };
}
