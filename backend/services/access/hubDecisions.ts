import type { BarrierSetup } from '../../../domain/barrier';
import type { HubDecision } from '../../../domain/hubMessages';
import { fromIso } from '../../../domain/time';
import type { Context } from '../../context';
import type { Change } from '../../database/change';
import { credentialOfHolder } from '../../database/queries/copies';
import { ANONYMOUS, erasedHolderUntil } from '../../database/queries/people';
import { holderById } from '../../database/queries/permissions';
import type { Alerts } from '../alerts';
import type { MovementLog } from '../movements/movementLog';
import type { NewMovement } from '../movements/newMovement';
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

type Reported = Omit<NewMovement, 'checks' | 'holder'> & {
  barrier: BarrierSetup;
};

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
    read: Recognised,
  ): Promise<Change[]> {
    const { movementLog, entries, alerts } = this.deps;
    const { id, barrier, at, direction, result } = movement;
    const { checks } = decision;
    const barrierId = barrier.id;
    const isErased = await this.isOfErased(decision, at);
    const seen = await this.withSecret(read, decision);
    const recorded = await movementLog.overrule({
      ...movement,
      checks,
      decidedBy: 'hub',
      ...(isErased
        ? ANONYMOUS
        : { holder: await this.holderOf(movement, decision, seen) }),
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
    if (
      granted &&
      !isErased &&
      (await this.wasWithdrawn(movement, decision, seen))
    )
      changes.push(
        ...alerts.raise({ code: 'revoked_passage', barrierId, at }, barrier),
      );
    return changes;
  }

  /** Whether its holder had the permission at that time, and has been erased since. */
  private async isOfErased(
    { permissionId, holder }: HubDecision,
    at: number,
  ): Promise<boolean> {
    if (!permissionId || !holder) return false;
    const { read } = this.context.db;
    const until = await erasedHolderUntil(read, permissionId, holder);
    return until !== undefined && at < until;
  }

  /** The hub does not report a PIN or a QR code, only which credential it was. */
  private async withSecret(
    read: Recognised,
    { holder, credentialId }: HubDecision,
  ): Promise<Recognised> {
    const secret =
      !read.credential && holder && credentialId
        ? await credentialOfHolder(this.context.db, holder, credentialId)
        : undefined;
    return secret ? this.deps.finder.recogniseStored(read, secret) : read;
  }

  /** Who had the credential then, which a hub that was cut off may not have known. */
  private async holderOf(
    { barrier, at }: Reported,
    { holder, permissionId, credentialId }: HubDecision,
    seen: Recognised,
  ): Promise<Holder | null> {
    const { decisions } = this.deps;
    const row = holder ? await holderById(this.context.db, holder) : undefined;
    // After a restore, the number may be another person's.
    const believed = row && row.permissionId === permissionId ? row : null;
    // Neither a vehicle class nor a credential that is revoked has gone to somebody else.
    if (
      believed &&
      (!credentialId || decisions.wasRevokedAt(barrier, seen, at))
    )
      return believed;
    return (await decisions.holderAt(barrier, seen, at)) ?? believed;
  }

  /** Whether by then the credential had been blocked, revoked, deleted or taken from that permission. */
  private async wasWithdrawn(
    { barrier, at }: Reported,
    { credentialId, permissionId }: HubDecision,
    seen: Recognised,
  ): Promise<boolean> {
    const { finder, decisions } = this.deps;
    if (!credentialId) return decisions.wasRevokedAt(barrier, seen, at);
    const matches = seen.matches.filter(({ id }) => id === permissionId);
    if (decisions.wasRevokedAt(barrier, { ...seen, matches }, at)) return true;
    const holders = await finder.holdersAt(seen, at);
    return !holders.some(each => each.permissionId === permissionId);
  }
}
