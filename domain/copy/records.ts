import { z } from 'zod';
import { id } from '../fields';
import { weeklyWindow } from '../schedule';

/** Characters of base64url: 132 bits. */
export const COPY_DIGEST_LENGTH = 22;

/** Times in a copy are epoch milliseconds, as the rules take them. */
const time = z.number();
/** For a plate, where its separators are: `X-XX-XXX`. */
const shape = z.string().nullable();
const rule = { targets: z.array(id), weeklyWindows: z.array(weeklyWindow) };

/** A permission, with only those of its credentials that have one key. One for a whole class has none. */
const copiedPermission = z.object({
  id,
  /** A number that only the backend can turn into a name. */
  holder: z.number(),
  credentials: z.array(z.object({ id, shape, revoked: z.boolean() })),
  revoked: z.boolean(),
  validFrom: time,
  validTo: time.nullable(),
  ...rule,
  profileIds: z.array(id),
  vehicleClass: z.string().nullable(),
  maxEntries: z.number().nullable(),
  entries: z.number(),
});
export type CopiedPermission = z.infer<typeof copiedPermission>;

const copiedBlock = z.object({ id, shape, until: time.nullable() });
export type CopiedBlock = z.infer<typeof copiedBlock>;

const BODIES = {
  /** One record, with an empty id. */
  site: z.object({
    timezone: z.string(),
    country: z.string(),
    offlineDays: z.number(),
    /** For this hub alone: the key of the digests by which credentials are found. */
    digestKey: z.string().optional(),
  }),
  /** One record, with an empty id. */
  holidays: z.array(z.string()),
  /** By channel, for each barrier at which the hub decides. */
  barrier: z.object({
    id,
    groups: z.array(z.object({ id, name: z.string() })),
    /** What a decision says of an emergency lock. Whether one is in force is the policy's matter. */
    emergency: z
      .object({ name: z.string().nullable(), drill: z.boolean().optional() })
      .nullable(),
  }),
  profile: z.object({ name: z.string(), ...rule, onHolidays: z.boolean() }),
  /** By the digest of a credential's or a vehicle class's key. */
  credential: z.object({
    permissions: z.array(copiedPermission),
    blocks: z.array(copiedBlock),
  }),
};

export type RecordKind = keyof typeof BODIES;
export type BodyOf<Kind extends RecordKind> = z.infer<(typeof BODIES)[Kind]>;

function recordOf<Kind extends RecordKind>(
  kind: Kind,
): z.ZodObject<{
  kind: z.ZodLiteral<Kind>;
  id: z.ZodString;
  alias: z.ZodOptional<z.ZodString>;
  body: z.ZodNullable<(typeof BODIES)[Kind]>;
}> {
  return z.object({
    kind: z.literal(kind),
    id: z.string(),
    /** A second id. A QR code's record is found by the digest of the code itself. */
    alias: z.string().optional(),
    body: z.nullable(BODIES[kind]),
  });
}

/** A hub's copy is a set of these. A null body removes the record. */
export const copyRecord = z.discriminatedUnion('kind', [
  recordOf('site'),
  recordOf('holidays'),
  recordOf('barrier'),
  recordOf('profile'),
  recordOf('credential'),
]);
export type CopyRecord = z.infer<typeof copyRecord>;

export function readerOf(records: readonly CopyRecord[]): CopyReader {
  return {
    get: <Kind extends RecordKind>(kind: Kind, recordId: string) =>
      (records.find(each => each.kind === kind && each.id === recordId)?.body ??
        null) as BodyOf<Kind> | null,
  };
}

export interface CopyReader {
  get<Kind extends RecordKind>(
    kind: Kind,
    recordId: string,
  ): BodyOf<Kind> | null;
}
