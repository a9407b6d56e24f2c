import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { MEDIA_TYPES, type ExportFormat } from '../../domain/exportFormat';

/** `name` goes into a header, so it must be the program's own and never a user's text. */
export function sendFile(
  reply: FastifyReply,
  name: string,
  format: ExportFormat,
  body: string | Buffer | Readable,
): FastifyReply {
  return reply
    .type(MEDIA_TYPES[format] + (format === 'csv' ? '; charset=utf-8' : ''))
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .send(body);
}
