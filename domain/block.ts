import { z } from 'zod';
import { credentialMethod, problemWithValue } from './access/credentials';
import { id, instant, line, note } from './fields';

/** Name the credential by `method` and `value`, by a `movementId`, or by `permissionId` and `credentialId`. */
export const blockInput = z
  .object({
    method: credentialMethod.nullish(),
    value: line(256).nullish(),
    movementId: id.nullish(),
    permissionId: id.nullish(),
    credentialId: id.nullish(),
    reason: note.min(1, 'Enter a reason'),
    until: instant.nullish(),
  })
  .superRefine((input, context) => {
    const refuse = (field: keyof typeof input, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { method, value, movementId, permissionId, credentialId } = input;
    if ([value, movementId, permissionId].filter(Boolean).length > 1)
      return refuse('value', 'Name one credential only');
    if (movementId || (permissionId && credentialId)) return;
    if (permissionId) return refuse('credentialId', 'Choose a credential');
    if (!method) return refuse('method', 'Choose a credential');
    const problem = value ? problemWithValue(method, value) : 'Enter a value';
    if (problem) refuse('value', problem);
  });
export type BlockInput = z.infer<typeof blockInput>;

export const block = z.object({
  id,
  method: credentialMethod,
  /** Null for a PIN or a QR code, and for all but plates unless an admin asks. */
  value: z.string().nullable(),
  /** Whose credential it is, so that an operator can tell one blocked tag from another. */
  permissionId: id.nullable(),
  holderName: z.string().nullable(),
  reason: z.string(),
  since: instant,
  until: instant.nullable(),
  by: z.string().nullable(),
});
export type Block = z.infer<typeof block>;
