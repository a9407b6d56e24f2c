import type { Keyed } from '../../../domain/access/matching';
import type { PersonalRecordKind, PersonQuery } from '../../../domain/privacy';
import type { Change } from '../../database/change';
import type { MovementTrace } from '../../database/queries/people';
import type { Rewrite } from './mentions';

/** Whom a request is about, in the terms by which other records refer to them. */
export interface DataSubject {
  query: PersonQuery;
  /** Their rows in `holders`. A permission that was handed on has rows of other people too. */
  holders: ReadonlySet<number>;
  /** The permissions that are theirs now, or were theirs when deleted. */
  permissionIds: ReadonlySet<string>;
  /** Oldest first. */
  movements: readonly MovementTrace[];
  /** Whether they ever had this credential, and it was nobody else's at that time. */
  owned(credential: Keyed, at: number): boolean;
  /** Takes their name and credentials out of a typed text. */
  blank: Rewrite;
}

export interface FoundRecords {
  /** The preview counts these, and the export holds them. */
  items: object[];
  /** Erases them, while their movements and permission still exist. It must be safe to run again. */
  erase(): Change[] | Promise<void>;
}

/** A kind of record that can be about a holder. */
export interface PersonalRecords {
  kind: PersonalRecordKind;
  find(subject: DataSubject): Promise<FoundRecords>;
  /** For what is worked out from movements, which are anonymous by then. */
  afterErasure?(): void;
}
