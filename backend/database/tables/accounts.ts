import type { Role } from '../../../domain/roles';

/** The only row. */
export interface InstanceRow {
  id: string;
  /** Tells whether a secret key is the one that this database was made with. */
  keyCheck: string;
  /** Written by the health check. */
  checkedAt: number;
  /** The time of the back-up that was restored, until the backend has raised the alert for it. */
  restoredFrom?: number | null;
  /** JSON: what `DateGuard` knows about the server's date. */
  dateCheck?: string | null;
}

export interface SettingsRow {
  instanceId: string;
  siteName: string;
  timezone: string;
  country: string;
  retentionDays: number;
  requireOneTimeCodes: number;
  offlineDays: number;
  listsWhoIsOnSite: number;
  onSiteHours: number;
}

export interface UserRow {
  id: string;
  email: string;
  name: string | null;
  role: Role;
  active: number;
  passwordHash: string;
  /** Sealed, like the one below. */
  codeSecret: string | null;
  /** Shown for enrolment, and not yet confirmed with a code. */
  offeredCodeSecret: string | null;
  /** The 30-second step of the last code accepted, so that none works twice. */
  lastCodeStep: number;
  /** When `reset-password` ran, until the backend has put that in the activity log. */
  resetAt?: number | null;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  usedAt: number;
}

/** A creating request that was answered. It holds nothing of what was sent. */
export interface IdempotencyKeyRow {
  keyDigest: string;
  requestDigest: string;
  recordId: string;
  at: number;
}

export interface AccountTables {
  instance: InstanceRow;
  settings: SettingsRow;
  users: UserRow;
  sessions: SessionRow;
  idempotencyKeys: IdempotencyKeyRow;
}
