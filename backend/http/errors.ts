import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { isOutage } from '../database/drivers/driver';
import { Refusal } from '../refusal';
import { REPORTED_FIELDS } from './limits';

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500, validationContext = 'body', code, message } = error;

  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields = new Map<string, string>();
    for (const issue of error.validation.slice(0, REPORTED_FIELDS)) {
      const field =
        issue.instancePath.slice(1).replaceAll('/', '.') || validationContext;
      if (!fields.has(field)) fields.set(field, issue.message ?? 'Not valid');
    }
    const summary = Array.from(
      fields,
      ([field, problem]) => `${field}: ${problem}`,
    ).join('; ');
    return new Refusal(400, 'invalid_input', summary, {
      fields: Object.fromEntries(fields),
    });
  }

  if (statusCode === 413)
    return new Refusal(
      413,
      'too_large',
      `A request may hold ${request.routeOptions.bodyLimit} bytes at most`,
    );
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE')
    return new Refusal(
      400,
      'invalid_input',
      'Send JSON, with Content-Type: application/json',
    );
  if (statusCode < 500) return new Refusal(400, 'invalid_input', message);
  if (isOutage(error))
    return new Refusal(
      503,
      'database_unavailable',
      'The database cannot be used. Its disk may be full',
    );
  return new Refusal(
    500,
    'internal_error',
    'The backend failed. Its log has the cause',
  );
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, details } = refusalFor(error, request);
  if (status >= 500 && !(error instanceof Refusal)) {
    // The route and not the URL, whose query can hold a plate or a name.
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'A request failed',
    );
  }
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  // Serialised here, so that a route's own response schemas cannot reject it.
  reply
    .code(status)
    .type('application/json')
    .send(JSON.stringify({ code, message, ...details }));
}

export function noSuchRoute(): Refusal {
  return new Refusal(404, 'not_found', 'No such route');
}

export function answerErrors(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw noSuchRoute();
  });
}
