import {
  inListOrder,
  listingKeysOf,
  type Identity,
  type ListingKeys,
} from '../../../domain/onSite';
import type { PassageRow } from '../../database/queries/sightings';

/** The earlier ones matter only when later ones are taken back, as at a gate that jams. */
const KEPT_PER_PERSON = 16;

export interface Sighting
  extends
    Identity,
    Pick<
      PassageRow,
      | 'id'
      | 'at'
      | 'seq'
      | 'direction'
      | 'barrierId'
      | 'barrierName'
      | 'permissionId'
    > {
  person: string;
  /** An operator said at this time that they have left. */
  departedAt: number | null;
}

export interface Trail {
  person: string;
  /** A cursor that names nobody. */
  serial: number;
  keys: ListingKeys;
  /** Newest first, and never empty. */
  sightings: [Sighting, ...Sighting[]];
}

export function holderKey(person: number): string {
  return `holder:${person}`;
}

/** The key under which somebody's passages are gathered, or null if the passage named nobody. */
function personOf(row: PassageRow): string | null {
  // A permission for all trucks says nothing about which truck this is.
  if (row.plate && (row.person === null || row.anyOfClass))
    return row.credentialKey;
  if (row.person !== null) return holderKey(row.person);
  return row.denialId ? row.credentialKey : null;
}

/** A departure follows the passage that it corrects, also within one millisecond. */
function newestFirst(a: Sighting, b: Sighting): number {
  return (
    (b.departedAt ?? b.at) - (a.departedAt ?? a.at) ||
    b.seq - a.seq ||
    Number(b.departedAt !== null) - Number(a.departedAt !== null)
  );
}

/** Everybody's last passages, in the order of their own times however late they arrive. Edits return whom they touch. */
export class Sightings {
  private readonly byPerson = new Map<string, Trail>();
  private readonly unnamedOutwards = new Map<
    string,
    Pick<Sighting, 'at' | 'barrierId'>
  >();
  private ordered: Trail[] = [];
  private isOrdered = true;
  private lastSerial = 0;

  of(person: string): Trail | undefined {
    return this.byPerson.get(person);
  }

  /** By company and name. */
  all(): readonly Trail[] {
    if (!this.isOrdered) this.ordered.sort(inListOrder);
    this.isOrdered = true;
    return this.ordered;
  }

  unnamed(): Iterable<Pick<Sighting, 'at' | 'barrierId'>> {
    return this.unnamedOutwards.values();
  }

  add(row: PassageRow, departedAt: number | null = null): string[] {
    const { id, at, barrierId, credentialKey } = row;
    const person = personOf(row);
    if (person === null) {
      if (row.direction === 'out')
        this.unnamedOutwards.set(id, { at, barrierId });
      return [];
    }
    const sighting: Sighting = {
      id,
      at,
      seq: row.seq,
      direction: row.direction,
      barrierId,
      barrierName: row.barrierName,
      permissionId: row.permissionId,
      holderName: row.holderName,
      company: row.company,
      plate: row.plate,
      letInBy: row.userName,
      person,
      departedAt,
    };
    // A vehicle that the desk let in may be given a permission before it leaves.
    const people =
      credentialKey && credentialKey !== person && this.of(credentialKey)
        ? [person, credentialKey]
        : [person];
    for (const each of people) this.file(each, sighting);
    return people;
  }

  /** For grants that were not carried out, or that a hub overruled. */
  takeBack(ids: ReadonlySet<string>): string[] {
    for (const id of ids) this.unnamedOutwards.delete(id);
    return this.drop(({ id }) => ids.has(id));
  }

  forgetBefore(time: number): void {
    for (const [id, { at }] of this.unnamedOutwards)
      if (at < time) this.unnamedOutwards.delete(id);
    this.drop(({ at }) => at < time);
  }

  private file(person: string, sighting: Sighting): void {
    const trail = this.of(person);
    if (!trail) {
      const added: Trail = {
        person,
        serial: ++this.lastSerial,
        keys: listingKeysOf(sighting),
        sightings: [sighting],
      };
      this.byPerson.set(person, added);
      this.ordered.push(added);
      this.isOrdered = false;
    } else if (trail.sightings.every(other => newestFirst(other, sighting))) {
      this.replace(
        trail,
        [sighting, ...trail.sightings]
          .sort(newestFirst)
          .slice(0, KEPT_PER_PERSON),
      );
    }
  }

  private drop(isGone: (sighting: Sighting) => boolean): string[] {
    const touched = this.ordered.filter(trail => trail.sightings.some(isGone));
    for (const trail of touched)
      this.replace(
        trail,
        trail.sightings.filter(sighting => !isGone(sighting)),
      );
    this.ordered = this.ordered.filter(({ person }) => this.of(person));
    return touched.map(trail => trail.person);
  }

  private replace(trail: Trail, [last, ...earlier]: Sighting[]): void {
    if (!last) return void this.byPerson.delete(trail.person);
    const [was] = trail.sightings;
    trail.sightings = [last, ...earlier];
    if (
      last.holderName === was.holderName &&
      last.company === was.company &&
      last.plate === was.plate
    )
      return;
    trail.keys = listingKeysOf(last);
    this.isOrdered = false;
  }
}
