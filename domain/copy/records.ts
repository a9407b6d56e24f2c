import { z } from 'zod';
import { whenOffline } from './status';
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
    digestKey: z.string(),
  }),
  /** One record, with an empty id. */
  holidays: z.array(z.string()),
  /** By channel. */
  barrier: z.object({
    id,
    whenOffline,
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

/** A hub's copy is a set of these. A null body removes the record. */
export interface CopyRecord<Kind extends RecordKind = RecordKind> {
  kind: Kind;
  id: string;
  /** A second id. A QR code's record is found by the digest of the code itself. */
  alias?: string;
  body: BodyOf<Kind> | null;
}

export const copyRecord: z.ZodType<CopyRecord> = z.union(
  Object.entries(BODIES).map(([kind, body]) =>
    z.object({
      kind: z.literal(kind as RecordKind),
      id: z.string(),
      alias: z.string().optional(),
      body: body.nullable(),
    }),
  ),
);

export interface CopyReader {
  get<Kind extends RecordKind>(
    kind: Kind,
    recordId: string,
  ): BodyOf<Kind> | null;
}
