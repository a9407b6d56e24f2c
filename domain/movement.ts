import { z } from 'zod';
import { exportFormat } from './exportFormat';
import { check } from './access/checks';
import {
  clockTime,
  id,
  instant,
  line,
  pageOf,
  pageQuery,
  siteDate,
} from './fields';
import { can, type Caller } from './roles';
import { DAY, fromIso, MAX_RANGE_DAYS, MINUTE } from './time';
import {
  direction,
  language,
  movementMethod,
  movementResult,
  reasonCode,
  type ReasonCode,
} from './vocabulary';

/** What followed a grant. `opened` means that no sensor can tell whether anybody passed. */
export const movementOutcome = z.enum([
  'passed',
  'nobody_passed',
  'opened',
  'did_not_open',
]);
export type MovementOutcome = z.infer<typeof movementOutcome>;

export const movement = z.object({
  id,
  barrierId: id,
  barrierName: z.string(),
  at: instant,
  receivedAt: instant,
  direction,
  /** Null, like `result`, for an opening that nobody asked for. */
  method: movementMethod.nullable(),
  result: movementResult.nullable(),
  /** Null while it is not known, and for a denial. */
  outcome: movementOutcome.nullable(),
  decidedBy: z.enum(['backend', 'hub']),
  /** The denied movement that this grant answers. */
  denialId: id.nullable(),
  /** The code with spaces, such as "outside validity". */
  reason: z.string(),
  reasonCode,
  permissionId: id.nullable(),
  holderName: z.string().nullable(),
  company: z.string().nullable(),
  plate: z.string().nullable(),
  /** What the reader sent. Never a PIN or a QR secret; other than plates, for admins only. */
  reading: z.string().nullable(),
  vehicleClass: z.string().nullable(),
  /** Who sent the command. At a denied read, who turned them away. */
  userId: id.nullable(),
  userName: z.string().nullable(),
  note: z.string().nullable(),
  /** The hub gave no believable time, so `at` is when the movement arrived. */
  flagged: z.boolean(),
  /** It was granted, but the hub did not carry the grant out. It counts as denied. */
  undelivered: z.boolean(),
  hasPicture: z.boolean(),
});
export type Movement = z.infer<typeof movement>;

export const movementDetail = movement.extend({ checks: z.array(check) });
export type MovementDetail = z.infer<typeof movementDetail>;

/** A site date stands for its whole day. An instant is included at either end. */
export const rangeEnd = z.union(
  [siteDate, instant],
  'Use a date like 2027-01-31, or a date and time with an offset',
);

export const movementFilter = z.object({
  barrierId: id.optional(),
  /** The group's present members. */
  groupId: id.optional(),
  permissionId: id.optional(),
  from: rangeEnd.optional(),
  to: rangeEnd.optional(),
  method: movementMethod.optional(),
  result: movementResult.optional(),
  reasonCode: reasonCode.optional(),
  outcome: movementOutcome.optional(),
  /** The site's time of day, on every date. `toTime` is excluded, and may lie past midnight. */
  fromTime: clockTime.optional(),
  toTime: clockTime.optional(),
  /** The holder's company at the time, in any case. */
  company: line(100).optional(),
  /** Any part of a plate, the start of a word in a holder's name, or for admins a whole tag or number. */
  q: line(100).optional(),
});
export type MovementFilter = z.infer<typeof movementFilter>;

/** What can be filtered by, beyond the site's present barriers and groups. */
export const movementChoices = z.object({
  deletedBarriers: z.array(z.object({ id, name: z.string() })),
  companies: z.array(z.string()),
});
export type MovementChoices = z.infer<typeof movementChoices>;

export const movementQuery = movementFilter.extend(pageQuery.shape);
export type MovementQuery = z.infer<typeof movementQuery>;

export const movementExportQuery = movementFilter.extend({
  format: exportFormat,
  lang: language.default('en'),
});
export type MovementExportQuery = z.infer<typeof movementExportQuery>;

/** About 60 pages. Beyond that nobody reads a PDF, and CSV serves better. */
export const MAX_PDF_MOVEMENTS = 2000;

export const movementPage = pageOf(movement).extend({
  /** Older movements are deleted. */
  keptSince: instant,
});
export type MovementPage = z.infer<typeof movementPage>;

/** "Would this get in?" It takes no PIN, as it would let one be guessed past the keypad's limit. */
export const accessQuestion = z
  .object({
    barrierId: z.guid('Choose a barrier'),
    method: movementMethod.exclude(
      ['pin', 'cloud', 'loop'],
      'PINs, commands and loops cannot be checked',
    ),
    value: line(256).nullish(),
    vehicleClass: line(40).nullish(),
    at: instant.nullish(),
  })
  .superRefine((input, context) => {
    if (input.method === 'vehicle_ai' && !input.vehicleClass) {
      context.addIssue({
        code: 'custom',
        path: ['vehicleClass'],
        message: 'Choose a vehicle class',
      });
    } else if (input.method !== 'vehicle_ai' && !input.value) {
      context.addIssue({
        code: 'custom',
        path: ['value'],
        message: 'Enter a value',
      });
    }
  });
export type AccessQuestion = z.infer<typeof accessQuestion>;

export const accessAnswer = movementDetail
  .pick({
    barrierId: true,
    barrierName: true,
    at: true,
    reason: true,
    reasonCode: true,
    permissionId: true,
    holderName: true,
    plate: true,
    reading: true,
    vehicleClass: true,
    checks: true,
  })
  .extend({
    method: movementMethod,
    result: movementResult,
    /** Set when the barrier's hub is away, and the answer is that of its copy. */
    fromCopy: z.object({ asOf: instant.nullable() }).nullish(),
  });
export type AccessAnswer = z.infer<typeof accessAnswer>;

export function reasonOf(code: ReasonCode): string {
  return code.replace(/_/g, ' ');
}

/** Strips what the role may not see. */
export function movementFor<Row extends Movement>(
  caller: Caller,
  row: Row,
): Row {
  const hidden =
    row.reading !== null && row.plate === null && !can(caller, 'readSensitive');
  return hidden ? { ...row, reading: null } : row;
}

/** A hub's time is believed unless it is missing, ahead, or older than any history. */
export function filedAt(
  at: string | null,
  receivedAt: number,
): { at: number; flagged: boolean } {
  const claimed = fromIso(at);
  return claimed === null ||
    claimed > receivedAt + MINUTE ||
    claimed < receivedAt - MAX_RANGE_DAYS * DAY
    ? { at: receivedAt, flagged: true }
    : { at: claimed, flagged: false };
}

/** A credential that the hub judged because the backend did not answer. Its wired inputs it always judges itself. */
export function wasDecidedOffline(
  read: Pick<Movement, 'decidedBy' | 'method' | 'reasonCode'>,
): boolean {
  return (
    read.decidedBy === 'hub' &&
    read.method !== null &&
    read.method !== 'loop' &&
    !['key_switch', 'controller_offline'].includes(read.reasonCode)
  );
}
