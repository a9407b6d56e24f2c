import type { FastifySchemaCompiler } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';

/** Takes the field out of its object if it is null, and says whether it did. */
function dropIfNull(body: unknown, path: readonly PropertyKey[]): boolean {
  const field = path.at(-1);
  const parent = path
    .slice(0, -1)
    .reduce((value, key) => Reflect.get(Object(value) as object, key), body);
  return (
    typeof field === 'string' &&
    Reflect.get(Object(parent) as object, field) === null &&
    Reflect.deleteProperty(parent as object, field)
  );
}

/**
 * Many clients write null for whatever they leave out, so where null has no meaning of its own it counts as absent.
 * Not so for the very fields that a PUT changes: whoever sends null there expects a change, and is told there is none.
 */
export const validatorWithNullAsAbsent: FastifySchemaCompiler<
  z.ZodType
> = route => {
  const validate = validatorCompiler(route);
  if (route.httpPart !== 'body') return validate;
  const leastDepth = route.method === 'PUT' ? 2 : 1;
  return (body: unknown) => {
    const result = validate(body) as { error?: Error; value?: unknown };
    if (!result.error) return result;
    const dropped = route.schema
      .safeParse(body)
      .error?.issues.filter(
        ({ path }) => path.length >= leastDepth && dropIfNull(body, path),
      );
    return dropped?.length ? validate(body) : result;
  };
};
