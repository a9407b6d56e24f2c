import type { FastifyInstance } from 'fastify';

/** The routes of this plugin get their body as a `Buffer`. Clients label one file in many ways, so its type is not trusted. */
export function takeFilesAsBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
}
