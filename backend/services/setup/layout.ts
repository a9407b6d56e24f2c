import type { BarrierSetup } from '../../../domain/barrier';
import type { Target } from '../../../domain/command';
import type { Group } from '../../../domain/group';
import type { Schedule } from '../../../domain/schedule';
import type { Database } from '../../database';
import { loadDocuments } from '../../database/queries/documents';

/** What admins have set up: barriers, groups and schedules, with the look-ups between them. */
export class Layout {
  readonly barriers = new Map<string, BarrierSetup>();
  readonly groups = new Map<string, Group>();
  readonly schedules = new Map<string, Schedule>();
  private readonly channels = new Map<string, Map<string, string>>();
  private readonly memberships = new Map<string, string[]>();

  async load(db: Database): Promise<void> {
    (await loadDocuments<BarrierSetup>(db, 'barriers')).forEach(setup =>
      this.setBarrier(setup),
    );
    (await loadDocuments<Group>(db, 'groups')).forEach(group =>
      this.setGroup(group),
    );
    (await loadDocuments<Schedule>(db, 'schedules')).forEach(schedule =>
      this.schedules.set(schedule.id, schedule),
    );
  }

  barrierIdAt(controllerId: string, channel: string): string | undefined {
    return this.channels.get(controllerId)?.get(channel);
  }

  /** Barrier ids by channel. */
  channelsOf(controllerId: string): ReadonlyMap<string, string> {
    return this.channels.get(controllerId) ?? new Map<string, string>();
  }

  groupIdsOf(barrierId: string): string[] {
    return this.memberships.get(barrierId) ?? [];
  }

  membersOf({ barrierId, groupId }: Target): string[] {
    if (barrierId) return this.barriers.has(barrierId) ? [barrierId] : [];
    if (groupId) return this.groups.get(groupId)?.barrierIds ?? [];
    return [...this.barriers.keys()];
  }

  covers({ barrierId, groupId }: Target, memberId: string): boolean {
    if (barrierId) return barrierId === memberId;
    return !groupId || this.groupIdsOf(memberId).includes(groupId);
  }

  /** A barrier's own schedule wins over those of its groups. */
  schedulesOf(setup: BarrierSetup): Schedule[] {
    const ids = setup.scheduleId
      ? [setup.scheduleId]
      : this.groupIdsOf(setup.id).map(id => this.groups.get(id)?.scheduleId);
    return ids
      .map(id => this.schedules.get(id ?? ''))
      .filter(schedule => schedule !== undefined);
  }

  setBarrier(setup: BarrierSetup): void {
    this.vacateChannel(setup.id);
    this.barriers.set(setup.id, setup);
    const channels =
      this.channels.get(setup.controllerId) ?? new Map<string, string>();
    this.channels.set(
      setup.controllerId,
      channels.set(setup.channel, setup.id),
    );
  }

  removeBarrier(id: string): void {
    this.vacateChannel(id);
    this.barriers.delete(id);
  }

  setGroup(group: Group): void {
    this.dropMemberships(group.id);
    this.groups.set(group.id, group);
    for (const id of group.barrierIds)
      this.memberships.set(id, [...this.groupIdsOf(id), group.id].sort());
  }

  removeGroup(id: string): void {
    this.dropMemberships(id);
    this.groups.delete(id);
  }

  private vacateChannel(barrierId: string): void {
    const setup = this.barriers.get(barrierId);
    if (setup) this.channels.get(setup.controllerId)?.delete(setup.channel);
  }

  private dropMemberships(groupId: string): void {
    for (const id of this.groups.get(groupId)?.barrierIds ?? []) {
      this.memberships.set(
        id,
        this.groupIdsOf(id).filter(other => other !== groupId),
      );
    }
  }
}
