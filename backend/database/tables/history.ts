import type { ActivityKind } from '../../../domain/activity';
import type { Movement, MovementOutcome } from '../../../domain/movement';
import type {
  Direction,
  MovementMethod,
  MovementResult,
  ReasonCode,
} from '../../../domain/vocabulary';

/**
 * What many movements have in common: a barrier under one name, a method, a result and its reason.
 * Any mix of those filters is a set of categories, so one index serves them all.
 */
export interface CategoryRow {
  id: number;
  barrierId: string;
  barrierName: string;
  /** Null, like `result`, for an opening that nobody asked for. */
  method: MovementMethod | null;
  result: MovementResult | null;
  reasonCode: ReasonCode;
}

/** A permission under one name. Renaming adds a row, so old movements read as they did. */
export interface HolderRow {
  id: number;
  permissionId: string;
  name: string;
  /** The folded name, after a leading space. */
  words: string;
  company: string | null;
  /** The company in lower case, as filters compare it. */
  companyKey: string | null;
  /** The id of this person's first row. A corrected name keeps it, and a successor begins a new one. */
  person: number;
  /** When the permission had this name and company. `since` is 0 where release 0.1.0 did not keep it. */
  since: number;
  until: number | null;
}

export interface MovementRow {
  seq: number;
  id: string;
  at: number;
  category: number;
  holder: number | null;
  /** The match key of what was read, known or not. Null for PINs and QR codes. */
  credentialKey: string | null;
  plate: string | null;
  reading: string | null;
  vehicleClass: string | null;
  direction: Direction;
  /** `receivedAt` less `at`: mostly zero, which takes no space. */
  delay: number;
  flagged: number;
  undelivered: number;
  userId: string | null;
  userName: string | null;
  note: string | null;
  outcome: MovementOutcome | null;
  /** The id of the denied movement that this grant answers. */
  denialId: string | null;
  decidedBy: Movement['decidedBy'];
  /** JSON. They name groups, locks and users, never a holder or a credential. */
  checks: string;
}

export interface ActivityRow {
  seq: number;
  at: number;
  kind: ActivityKind;
  action: string;
  userId: string | null;
  userName: string | null;
  barrierId: string | null;
  /** Null with a `barrierId` means that barrier. */
  subject: string | null;
  subjectId: string | null;
  name: string | null;
  /** JSON of the entry's remaining fields, without the empty ones. */
  detail: string | null;
}

export interface HistoryTables {
  movementCategories: CategoryRow;
  holders: HolderRow;
  /** A holder's folded name from each of its words on. */
  holderPhrases: { phrase: string; holder: number };
  movements: MovementRow;
  activity: ActivityRow;
}
