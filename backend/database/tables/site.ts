import type { CommandAction, CommandStatus } from '../../../domain/command';
import type { TimelineEntry, UnsecuredCause } from '../../../domain/emergency';
import type { PlanLook } from '../../../domain/plan';
import type { Direction, Lock, ReadingKind } from '../../../domain/vocabulary';

interface Document {
  id: string;
  /** JSON. These tables are only ever read whole, at start. */
  body: string;
}

export interface CommandRow {
  id: string;
  action: CommandAction;
  barrierId: string | null;
  groupId: string | null;
  /** JSON: the barriers that the target held when the command was given. */
  memberIds: string;
  outputName: string | null;
  durationSeconds: number | null;
  direction: Direction | null;
  /** The denied movement that an Open answers. */
  movementId?: string | null;
  note: string | null;
  userId: string | null;
  userName: string;
  emergencyId: string | null;
  drill: 0 | 1;
  createdAt: number;
}

/** A member with no row is pending. */
export interface CommandResultRow {
  commandId: string;
  barrierId: string;
  status: CommandStatus;
  reason: string | null;
  /** Tells a repeated acknowledgement from a late one. */
  acknowledged: 0 | 1;
  /** It failed, and has been neither dismissed nor overtaken. */
  outstanding: 0 | 1;
  at: number;
}

/** With neither a barrier nor a group, the target is the site. */
export interface EmergencyRow {
  id: string;
  name: string;
  barrierId: string | null;
  groupId: string | null;
  /** Set while it covers only some of its target's barriers: their ids, with commas between. */
  limitedTo: string | null;
  drill: 0 | 1;
  note: string | null;
  adopted: 0 | 1;
  startedAt: number;
  userId: string | null;
  startedBy: string;
  /** Who started the drill that `startedBy` made real. */
  drillStartedBy?: string | null;
  releasedAt: number | null;
  releasedBy: string | null;
  /** JSON, written at the release. */
  members: string | null;
}

export interface EmergencyEntryRow {
  id: string;
  emergencyId: string;
  at: number;
  kind: TimelineEntry['kind'];
  by: string | null;
  barrierId: string | null;
  barrierName: string | null;
  why: UnsecuredCause | null;
  times: number;
  note: string | null;
}

/** A permission or a block changed what one credential's key finds. It is kept until every hub has the change. */
export interface CopyChangeRow {
  revision: number;
  keyDigest: string;
  /** The permission or the block. */
  subjectId: string;
  sealedKey: string;
  /** JSON: what a copy held of the subject under that key until then, if anything. */
  before: string | null;
}

export interface SiteTables {
  controllers: { id: string; name: string; keyDigest: string };
  /** What each controller last said, saved together with when it said it. */
  controllerReports: Document;
  /** What each hub that keeps a copy last confirmed. */
  hubCopies: Document;
  copyChanges: CopyChangeRow;
  barriers: Document;
  /** For each controller, the barriers that were moved from its channels or deleted. */
  vacatedChannels: Document;
  /** Each barrier's manual state: its ordinary lock, hold and overrides. */
  standings: Document;
  groups: Document;
  schedules: Document;
  plans: Document;
  /** `data` is the image from byte `start` on, in base64, since a back-up holds only text and numbers. */
  planImageParts: {
    imageId: string;
    look: PlanLook;
    start: number;
    data: string;
  };
  commands: CommandRow;
  commandResults: CommandResultRow;
  emergencies: EmergencyRow;
  emergencyEntries: EmergencyEntryRow;
  pendingUnlocks: {
    controllerId: string;
    channel: string;
    lock: Lock;
    pending: 0 | 1;
  };
  /** The ids of panic and forced-open events, so that a repeat does nothing. */
  hubEvents: { id: string; at: number };
  /** The latest of each kind. */
  readings: {
    id: string;
    barrierId: string;
    kind: ReadingKind;
    value: number;
    at: number;
  };
}
