import { EventEmitter } from 'node:events';
import {
  DEFAULT_LEFT_OPEN_SECONDS,
  type BarrierSetup,
} from '../../../domain/barrier';
import { isSite, targetOf, type Target } from '../../../domain/command';
import type { Group } from '../../../domain/group';
import { withHolidays } from '../../../domain/holiday';
import type { Plan } from '../../../domain/plan';
import type { Schedule } from '../../../domain/schedule';
import type { Context } from '../../context';
import { loadDocuments } from '../../database/queries/documents';
import type { SiteSettings } from '../accounts/settings';

/** For the settings that a barrier stored by 0.1.0 lacks. */
const ADDED_SINCE_FIRST_RELEASE = {
  leftOpenSeconds: DEFAULT_LEFT_OPEN_SECONDS,
  whenForced: null,
  leavesSite: false,
  place: null,
  denialsCallDesk: true,
  whenOffline: 'exit_only',
  opensWindowsOffline: false,
  loopExitOffline: false,
} satisfies Partial<BarrierSetup>;

/** `limitedTo` narrows a lock to some of its target's barriers: their ids, with commas between. */
export type Scope = Target & { limitedTo?: string | null };

interface LayoutEvents {
  /** What is set up for these barriers has changed, or they are gone. */
  barriers: [ids: Iterable<string>];
  groups: [];
}

/** What admins have set up: barriers, groups, schedules and plans, with the look-ups between them. */
export class Layout extends EventEmitter<LayoutEvents> {
  private readonly barriersById = new Map<string, BarrierSetup>();
  private readonly groupsById = new Map<string, Group>();
  private readonly plansById = new Map<string, Plan>();
  private readonly schedulesById = new Map<string, Schedule>();
  /** The schedules as the policy reads them, with holidays among their exceptions. */
  private readonly effectiveSchedules = new Map<string, Schedule>();
  private holidays: ReadonlySet<string> = new Set();
  private readonly channels = new Map<string, Map<string, string>>();
  private readonly memberships = new Map<string, string[]>();

  private constructor(private readonly settings: SiteSettings) {
    super();
  }

  static async load(
    { db }: Context,
    { settings }: { settings: SiteSettings },
  ): Promise<Layout> {
    const layout = new Layout(settings);
    const barriers = await loadDocuments<BarrierSetup>(db, 'barriers');
    const groups = await loadDocuments<Group>(db, 'groups');
    const schedules = await loadDocuments<Schedule>(db, 'schedules');
    const plans = await loadDocuments<Plan>(db, 'plans');
    plans.forEach(plan => layout.setPlan(plan));
    barriers.forEach(setup =>
      layout.setBarrier({ ...ADDED_SINCE_FIRST_RELEASE, ...setup }),
    );
    groups.forEach(group => layout.setGroup(group));
    schedules.forEach(schedule => layout.setSchedule(schedule));
    return layout;
  }

  barrier(id: string): BarrierSetup | undefined {
    return this.barriersById.get(id);
  }

  barriers(): BarrierSetup[] {
    return [...this.barriersById.values()];
  }

  group(id: string): Group | undefined {
    return this.groupsById.get(id);
  }

  groups(): Group[] {
    return [...this.groupsById.values()];
  }

  schedule(id: string): Schedule | undefined {
    return this.schedulesById.get(id);
  }

  schedules(): Schedule[] {
    return [...this.schedulesById.values()];
  }

  plan(id: string): Plan | undefined {
    return this.plansById.get(id);
  }

  plans(): Plan[] {
    return [...this.plansById.values()];
  }

  nameOf(target: Target): string | undefined {
    if (isSite(target)) return this.settings.current().siteName;
    return (
      this.barrier(target.barrierId ?? '') ?? this.group(target.groupId ?? '')
    )?.name;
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

  membersOf({ barrierId, groupId, limitedTo }: Scope): string[] {
    if (limitedTo) return limitedTo.split(',');
    if (barrierId) return this.barriersById.has(barrierId) ? [barrierId] : [];
    if (groupId) return this.groupsById.get(groupId)?.barrierIds ?? [];
    return [...this.barriersById.keys()];
  }

  covers({ barrierId, groupId, limitedTo }: Scope, memberId: string): boolean {
    if (limitedTo) return limitedTo.includes(memberId);
    if (barrierId) return barrierId === memberId;
    return !groupId || this.groupIdsOf(memberId).includes(groupId);
  }

  /** A target with no barriers would lock nothing, so the panic input then locks its own barrier. */
  panicTargetOf({
    id,
    panicTarget,
  }: Pick<BarrierSetup, 'id' | 'panicTarget'>): Target {
    const chosen = panicTarget && targetOf(panicTarget);
    return chosen && this.membersOf(chosen).length > 0
      ? chosen
      : targetOf({ barrierId: id });
  }

  /** A barrier's own schedule wins over those of its groups. */
  schedulesOf(setup: BarrierSetup): Schedule[] {
    const ids = setup.scheduleId
      ? [setup.scheduleId]
      : this.groupIdsOf(setup.id).map(
          id => this.groupsById.get(id)?.scheduleId,
        );
    return ids
      .map(id => this.effectiveSchedules.get(id ?? ''))
      .filter(schedule => schedule !== undefined);
  }

  setBarrier(setup: BarrierSetup): void {
    this.vacateChannel(setup.id);
    // Copies share one shape. V8 gives each `{ ...setup, more }` its own, which slows a lock of many barriers.
    this.barriersById.set(setup.id, structuredClone(setup));
    const channels =
      this.channels.get(setup.controllerId) ?? new Map<string, string>();
    this.channels.set(
      setup.controllerId,
      channels.set(setup.channel, setup.id),
    );
    this.emit('barriers', [setup.id]);
  }

  removeBarrier(id: string): void {
    this.vacateChannel(id);
    this.barriersById.delete(id);
    this.emit('barriers', [id]);
  }

  setGroup(group: Group): void {
    const former = this.dropMemberships(group.id);
    this.groupsById.set(group.id, group);
    for (const id of group.barrierIds)
      this.memberships.set(id, [...this.groupIdsOf(id), group.id].sort());
    this.emit('barriers', new Set([...former, ...group.barrierIds]));
    this.emit('groups');
  }

  removeGroup(id: string): void {
    const former = this.dropMemberships(id);
    this.groupsById.delete(id);
    this.emit('barriers', former);
    this.emit('groups');
  }

  setSchedule(schedule: Schedule): void {
    const isEdit = this.schedulesById.has(schedule.id);
    this.schedulesById.set(schedule.id, schedule);
    this.effectiveSchedules.set(
      schedule.id,
      withHolidays(schedule, this.holidays),
    );
    if (isEdit) this.emit('barriers', [...this.barriersById.keys()]);
  }

  removeSchedule(id: string): void {
    this.schedulesById.delete(id);
    this.effectiveSchedules.delete(id);
  }

  setPlan(plan: Plan): void {
    this.plansById.set(plan.id, plan);
  }

  removePlan(id: string): void {
    this.plansById.delete(id);
  }

  setHolidays(dates: ReadonlySet<string>): void {
    this.holidays = dates;
    const affected = this.schedules().filter(each => each.holidayMode);
    for (const schedule of affected)
      this.effectiveSchedules.set(schedule.id, withHolidays(schedule, dates));
    if (affected.length > 0)
      this.emit('barriers', [...this.barriersById.keys()]);
  }

  private vacateChannel(barrierId: string): void {
    const setup = this.barriersById.get(barrierId);
    if (setup) this.channels.get(setup.controllerId)?.delete(setup.channel);
  }

  private dropMemberships(groupId: string): string[] {
    const former = this.group(groupId)?.barrierIds ?? [];
    for (const id of former)
      this.memberships.set(
        id,
        this.groupIdsOf(id).filter(other => other !== groupId),
      );
    return former;
  }
}
