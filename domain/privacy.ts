import { z } from 'zod';
import { credentialMethod } from './access/credentials';
import { activityEntry } from './activity';
import { id, instant, line } from './fields';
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

/** It travels in a body, since a URL ends up in the logs of proxies. */
export const personQuery = z.object({
  by: z.enum(['name', ...credentialMethod.options]),
  value: line(256).min(1, 'Enter a name or a credential'),
  /** Permissions of someone else: a namesake, or the next holder of a tag. */
  except: z.array(id).max(1000).optional(),
  /** Those of the preview's `unsureNotes` that are about this person. */
  confirmedNotes: z.array(z.string()).max(1000).optional(),
});
export type PersonQuery = z.infer<typeof personQuery>;

export const personPreview = z.object({
  permissions: z.array(
    z.object({
      id,
      holderName: z.string(),
      /** Null once deleted: its name is then still in the history. */
      status: permissionStatus.nullable(),
      validFrom: instant.nullable(),
      /** They tell namesakes apart. */
      credentials: z.array(z.string()),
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
});
export type PersonPreview = z.infer<typeof personPreview>;

export const personExport = z.object({
  siteName: z.string(),
  exportedAt: instant,
  retentionDays: z.number(),
  permissions: z.array(permission),
  /** The staff who acted are other people, and are left out. */
  movements: z.array(movement.omit({ userId: true, userName: true })),
  activity: z.array(
    activityEntry.pick({ at: true, action: true, name: true, changes: true }),
  ),
  notes: z.array(z.string()),
});
export type PersonExport = z.infer<typeof personExport>;
