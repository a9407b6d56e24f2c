import type { Barrier } from '../../../domain/barrier';
import { targetOf, type Target } from '../../../domain/command';
import type { EmergencyRow } from '../../database/tables/site';
import { newId } from '../../newId';
import type { Layout } from '../setup/layout';
import { madeRealBy } from './madeRealBy';

/** An emergency lock as a hub tells of it. */
export interface FoundLock {
  target: Target;
  /** Those that the hub has locked; at least one. */
  barriers: [Barrier, ...Barrier[]];
  since: number;
  drill: boolean;
  /** The barrier whose panic input set it. */
  panicAt?: Barrier;
}

/** The target that the hub names, unless an edit or a restore has taken the barriers out of it. */
export function presentTarget(
  layout: Layout,
  { target, barriers }: FoundLock,
): Target {
  if (barriers.every(({ id }) => layout.covers(target, id))) return target;
  return targetOf(barriers.length > 1 ? {} : { barrierId: barriers[0].id });
}

/** The record of a found lock, or the `existing` one on that target with these barriers added. It covers no others. */
export function rowOfFoundLock(
  layout: Layout,
  found: FoundLock,
  existing?: EmergencyRow,
): EmergencyRow {
  const { barriers, since, drill, panicAt } = found;
  const target = presentTarget(layout, found);
  const covered = new Set([
    ...(existing ? layout.membersOf(existing) : []),
    ...barriers.map(({ id }) => id),
  ]);
  const limitedTo =
    covered.size < layout.membersOf(target).length ? [...covered].join() : null;
  const { name } = panicAt ?? barriers[0];
  if (existing?.drill && !drill)
    return {
      ...existing,
      ...madeRealBy(existing, { id: null, name }),
      limitedTo,
      adopted: panicAt ? 0 : 1,
    };
  if (existing) return { ...existing, limitedTo };
  return {
    id: newId(),
    name: layout.nameOf(target) ?? barriers[0].name,
    ...target,
    limitedTo,
    drill: drill ? 1 : 0,
    adopted: panicAt ? 0 : 1,
    note: null,
    startedAt: since,
    userId: null,
    startedBy: name,
    releasedAt: null,
    releasedBy: null,
    members: null,
  };
}
