import { z } from 'zod';
import { credentialMethod } from './access/credentials';
import { activityEntry } from './activity';
import { instant, line } from './fields';
import { movement } from './movement';
import { permission, permissionStatus } from './permission';

export const recordKind = z.enum([
  'movements',
  'activity',
  'commands',
  'readings',
  'alerts',
  'messages',
  'emergencies',
  'rollCalls',
  'permissions',
]);
export type RecordKind = z.infer<typeof recordKind>;

export const retentionQuery = z.object({
  days: z.coerce.number().int().min(1).max(3650),
});

/** What a retention period would delete now. */
export const retentionImpact = z.object({
  before: instant,
  total: z.number(),
  records: z.record(recordKind, z.number()),
});
export type RetentionImpact = z.infer<typeof retentionImpact>;

/** What can be held about a person besides permissions, movements, activity and notes. */
export const personalRecordKind = z.enum(['rollCalls', 'pictures', 'blocks']);
export type PersonalRecordKind = z.infer<typeof personalRecordKind>;

/** A permission's id. For an earlier holder of a permission that was handed on, it has a suffix. */
const holdingId = line(80);

/** It travels in a body, since a URL ends up in the logs of proxies. */
export const personQuery = z.object({
  by: z.enum(['name', 'externalId', ...credentialMethod.options]),
  value: line(256).min(1, 'Enter a name or a credential'),
  /** Permissions of someone else: a namesake, or the next holder of a tag. */
  except: z.array(holdingId).max(1000).optional(),
  /** Those of the preview's `similar` permissions that are this person's. */
  also: z.array(holdingId).max(1000).optional(),
  /** Blocks that are in force outlast the erasure, with their plate or number. */
  keepBlocks: z.boolean().optional(),
  /** Those of the preview's `unsureNotes` that are about this person. */
  confirmedNotes: z.array(z.string()).max(1000).optional(),
});
export type PersonQuery = z.infer<typeof personQuery>;

export const personPreview = z.object({
  permissions: z.array(
    z.object({
      id: holdingId,
      holderName: z.string(),
      /** Null once deleted or handed on: its name is then still in the history. */
      status: permissionStatus.nullable(),
      validFrom: instant.nullable(),
      handedOnAt: instant.nullable(),
      /** They tell namesakes apart. */
      company: z.string().nullable(),
      credentials: z.array(z.string()),
      /** A similar name, or another name of the same permission. It is included only through `also`. */
      similar: z.boolean(),
      included: z.boolean(),
    }),
  ),
  movements: z.number(),
  firstMovementAt: instant.nullable(),
  lastMovementAt: instant.nullable(),
  activity: z.number(),
  /** Notes of operators that mention the name or a credential. */
  notes: z.number(),
  /** Notes with a single word of the name, which may mean someone else. */
  unsureNotes: z.array(z.string()),
  records: z.partialRecord(personalRecordKind, z.number()),
});
export type PersonPreview = z.infer<typeof personPreview>;

/** `since` is null where release 0.1.0 did not keep it. */
const period = z.object({
  since: instant.nullable(),
  until: instant.nullable(),
});

export const personExport = z.object({
  siteName: z.string(),
  exportedAt: instant,
  retentionDays: z.number(),
  permissions: z.array(permission),
  names: z.array(
    period.extend({ name: z.string(), company: z.string().nullable() }),
  ),
  credentials: z.array(
    period.extend({ method: credentialMethod, value: z.string().nullable() }),
  ),
  /** The staff who acted are other people, and are left out. */
  movements: z.array(movement.omit({ userId: true, userName: true })),
  activity: z.array(
    activityEntry.pick({ at: true, action: true, name: true, changes: true }),
  ),
  notes: z.array(z.string()),
  records: z.partialRecord(personalRecordKind, z.array(z.unknown())),
});
export type PersonExport = z.infer<typeof personExport>;
