import { ALERT_RULES, type AlertCode } from '../../../domain/alert';
import type { Controller } from '../../../domain/controller';
import type { Emergency } from '../../../domain/emergency';
import type { Change } from '../../database/change';
import type { AlertRow } from '../../database/tables/alerts';
import { compose, type Mention } from '../../delivery/compose';
import type { Outbox } from '../../delivery/outbox';
import type { SiteSettings } from '../accounts/settings';
import type { AddressBook } from './addressBook';
import { alertOf } from './finding';
import type { BarrierStates } from '../barriers/barrierStates';
import type { Connections } from '../barriers/connections';

/** Turns alerts into messages. */
export class Announcer {
  constructor(
    private readonly states: BarrierStates,
    private readonly connections: Connections,
    private readonly settings: SiteSettings,
    private readonly book: AddressBook,
    private readonly outbox: Outbox,
  ) {}

  audienceOf(code: AlertCode): string[] {
    return this.book
      .all()
      .filter(
        each =>
          each.configured &&
          each.severities.includes(ALERT_RULES[code].severity),
      )
      .map(each => each.id);
  }

  /** Alerts of one kind that are raised together share a message; each offline controller has its own. */
  announce(rows: readonly AlertRow[], members: Emergency['members']): Change[] {
    const bundles = new Map<
      string,
      { told: string[]; mentions: [Mention, ...Mention[]] }
    >();
    for (const row of rows) {
      const barrier = row.barrierId
        ? this.states.get(row.barrierId)
        : undefined;
      const mention = {
        alert: alertOf(row),
        controllers: () =>
          this.controllersOf(barrier ? [{ barrierId: barrier.id }] : members),
      };
      const key =
        row.code === 'controller_offline'
          ? `${barrier?.controllerId}`
          : `${row.code} ${row.drill}`;
      const bundle = bundles.get(key);
      if (bundle) bundle.mentions.push(mention);
      else
        bundles.set(key, {
          told: JSON.parse(row.told) as string[],
          mentions: [mention],
        });
    }

    return [...bundles.values()].flatMap(({ told, mentions }) => {
      const { severity, code } = mentions[0].alert;
      const urgent = severity === 'critical' || code === 'emergency_released';
      return this.book
        .all()
        .filter(each => told.includes(each.id))
        .flatMap(each =>
          this.outbox.post(
            each.id,
            compose(mentions, each, this.settings.current()),
            urgent,
          ),
        );
    });
  }

  private controllersOf(
    members: readonly { barrierId: string }[],
  ): Controller[] {
    const ids = new Set(
      members.flatMap(
        ({ barrierId }) => this.states.get(barrierId)?.controllerId ?? [],
      ),
    );
    return [...ids].flatMap(id => this.connections.describe(id) ?? []);
  }
}
