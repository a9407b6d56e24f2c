import type { ErrorBody } from '../domain/fields';
import type { SignInRefusal } from '../domain/user';

/** An answer that the caller is meant to read: the error handler sends it is. */
export class Refusal extends Error {
  constructor(
    readonly status: 400 | 401 | 403 | 404 | 409 | 413 | 429 | 500 | 503,
    readonly code: string,
    message: string,
    readonly details: Omit<SignInRefusal, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export function invalid(
  field: string,
  message: string,
  code = 'invalid_input',
): Refusal {
  return new Refusal(400, code, `${field}: ${message}`, {
    fields: { [field]: message },
  });
}

export function found<Thing>(
  thing: Thing | undefined | null,
  kind: string,
): Thing {
  if (thing === undefined || thing === null)
    throw new Refusal(404, 'not_found', `No such ${kind}`);
  return thing;
}

export function inUse(
  name: string,
  related: NonNullable<ErrorBody['related']>,
  dependants?: ErrorBody['dependants'],
): Refusal {
  const users = related.map(each => `${each.kind} "${each.name}"`).join(', ');
  return new Refusal(409, 'in_use', `"${name}" is used by ${users}`, {
    related,
    dependants,
  });
}
