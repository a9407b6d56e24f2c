import type { Keyed } from '../../../domain/access/matching';
import type { Barrier } from '../../../domain/barrier';
import type { HubDecision } from '../../../domain/hubMessages';
import { fromIso } from '../../../domain/time';
import type { Context } from '../../context';
import type { Change } from '../../database/change';
import { credentialOfHolder } from '../../database/queries/copies';
import { holderById } from '../../database/queries/permissions';
import type { Alerts } from '../alerts';
import type { MovementLog, NewMovement } from '../movements/movementLog';
import type { CredentialFinder, Holder, Recognised } from './credentialFinder';
import type { Decisions } from './decisions';
import type { Entries } from './entries';

interface Deps {
  finder: CredentialFinder;
  decisions: Decisions;
  entries: Entries;
  movementLog: MovementLog;
  alerts: Alerts;
}

type Reported = Omit<NewMovement, 'checks' | 'holder'> & { barrier: Barrier };

/** Records the reads that a hub decided from its copy. What the hub did replaces what the backend had decided. */
export class HubDecisions {
  constructor(
    private readonly context: Context,
    private readonly deps: Deps,
  ) {}

  /** None for a report that is stored already. */
  async changesFor(
    movement: Reported,
    decision: HubDecision,
    seen: Recognised,
  ): Promise<Change[]> {
    const { movementLog, entries, alerts } = this.deps;
    const { id, barrier, at, direction, result } = movement;
    const { checks } = decision;
    const barrierId = barrier.id;
    const holder = await this.holderOf(decision);
    const recorded = await movementLog.overrule({
      ...movement,
      checks,
      holder,
      decidedBy: 'hub',
    });
    if (!recorded) return [];

    const granted = result === 'granted';
    const changes = [
      ...recorded.changes,
      ...(await entries.recount(
        { id, direction, at },
        granted ? decision.permissionId : null,
      )),
    ];
    const saysBlocked = (made: typeof checks): boolean =>
      made.some(({ check }) => check === 'block');
    if (saysBlocked(checks) && !saysBlocked(recorded.replacedChecks))
      changes.push(
        ...alerts.raise({ code: 'blocked_credential', barrierId, at }),
      );
    const until = fromIso(decision.keypadBlockedUntil);
    if (until)
      changes.push(
        ...alerts.raise({ code: 'keypad_blocked', barrierId, at, until }),
      );
    if (granted && (await this.wasWithdrawn(movement, decision, seen)))
      changes.push(...alerts.raise({ code: 'revoked_passage', barrierId, at }));
    return changes;
  }

  /** After a restore, the number may be another person's. */
  private async holderOf({
    holder,
    permissionId,
  }: HubDecision): Promise<Holder | null> {
    const row = holder ? await holderById(this.context.db, holder) : undefined;
    return row && row.permissionId === permissionId ? row : null;
  }

  /** Whether by then the credential had been blocked, revoked, deleted or taken from that permission. */
  private async wasWithdrawn(
    { barrier, at }: Reported,
    { holder, credentialId, permissionId }: HubDecision,
    read: Recognised,
  ): Promise<boolean> {
    const { finder, decisions } = this.deps;
    // The hub does not report a PIN or a QR code, only which credential it was.
    const secret: Keyed | undefined =
      !read.credential && holder && credentialId
        ? await credentialOfHolder(this.context.db, holder, credentialId)
        : undefined;
    const seen = secret ? await finder.recogniseStored(read, secret) : read;
    if (decisions.wasRevokedAt(barrier, seen, at)) return true;
    if (!credentialId) return false;
    const holders = await finder.holdersAt(seen, at);
    return !holders.some(each => each.permissionId === permissionId);
  }
}
