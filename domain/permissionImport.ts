import { z } from 'zod';
import { id, line } from './fields';
import { permissionFilter } from './permission';
import { language } from './vocabulary';

const MIB = 1024 * 1024;

export const IMPORT_LIMITS = {
  rows: 20_000,
  columns: 200,
  bytes: 20 * MIB,
  unpackedBytes: 100 * MIB,
};
/** How many of the new and changed holders an answer lists. */
export const CHANGES_LISTED = 200;

/** What a column can hold. */
export const importField = z.enum([
  'id',
  'name',
  'firstName',
  'lastName',
  'kind',
  'company',
  'externalId',
  'rfid',
  'plate',
  'phone',
  'pin',
  'remote',
  'keyswitch',
  'profiles',
  'validFrom',
  'validTo',
  'revoked',
]);
export type ImportField = z.infer<typeof importField>;

export const IGNORED = 'ignore';

export const importQuery = z.strictObject({
  dryRun: z.stringbool().optional(),
  /** For new holders whose rows name no profile. */
  profileId: id.optional(),
  /** Saves the rows that have no problem. */
  skipProblems: z.stringbool().optional(),
  /** The field of each column from the left, or `ignore`, between commas. It replaces what the headings say. */
  columns: z
    .string()
    .transform(list => list.split(','))
    .pipe(
      z
        .array(z.enum([...importField.options, IGNORED]))
        .max(IMPORT_LIMITS.columns),
    )
    .optional(),
  /** The name of a workbook's sheet. Left out, it is the one with the most known headings. */
  sheet: line(100).optional(),
  listMissing: z.stringbool().optional(),
});
export type ImportQuery = z.infer<typeof importQuery>;

const importProblem = z.object({
  /** As the spreadsheet numbers it. */
  row: z.number(),
  /** Its heading, or null if the file lacks the column. */
  column: z.string().nullable(),
  /** `cause`, followed by the other row or holder and the value. */
  message: z.string(),
  cause: z.string(),
  /** Never a PIN. */
  value: z.string().nullable(),
  otherRow: z.number().nullable(),
  otherHolder: z.string().nullable(),
});
export type ImportProblem = z.infer<typeof importProblem>;

const importChange = z.object({
  row: z.number(),
  holderName: z.string(),
  created: z.boolean(),
  /** As an export would write them. A PIN shows as dots. */
  fields: z.array(
    z.object({ field: importField, from: z.string(), to: z.string() }),
  ),
});
export type ImportChange = z.infer<typeof importChange>;

export const importResult = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  problems: z.array(importProblem),
  /** How the file was read. */
  columns: z.array(
    z.object({
      heading: z.string(),
      field: importField.nullable(),
      example: z.string(),
    }),
  ),
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  /** The first 200, with changed holders before new ones. */
  changes: z.array(importChange),
  /** The rows that name a revoked permission or credential, which an import does not restore. */
  stillRevoked: z.array(z.number()),
  /** With `listMissing`: who has access and is not in the file. A file that names companies is compared with those only. */
  missing: z
    .array(
      z.object({ id, holderName: z.string(), company: z.string().nullable() }),
    )
    .optional(),
});
export type ImportResult = z.infer<typeof importResult>;

export const importProgress = z.object({
  /** Null when the caller has no import under way. */
  step: z.enum(['reading', 'checking', 'saving']).nullable(),
  /** Of this step, from 0 to 1. */
  share: z.number(),
});
export type ImportProgress = z.infer<typeof importProgress>;

export const permissionExportQuery = permissionFilter.extend({
  format: z.literal('csv').optional(),
  lang: language.optional(),
});
export type PermissionExportQuery = z.infer<typeof permissionExportQuery>;
