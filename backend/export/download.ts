import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

const MEDIA_TYPES = { csv: 'text/csv; charset=utf-8', pdf: 'application/pdf' };

/** `name` goes into a header, so it must be the program's own and never a user's text. */
export function sendFile(
  reply: FastifyReply,
  name: string,
  format: keyof typeof MEDIA_TYPES,
  body: string | Buffer | Readable,
): FastifyReply {
  return reply
    .type(MEDIA_TYPES[format])
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .send(body);
}
