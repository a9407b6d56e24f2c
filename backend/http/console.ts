import path from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { Refusal } from '../refusal';

type Directives = Record<string, string[]>;

const SELF = "'self'";

const OWN_FILES: Directives = {
  'default-src': ["'none'"],
  'script-src': [SELF],
  // react-native-web writes its styles into the page.
  'style-src': [SELF, "'unsafe-inline'"],
  'img-src': [SELF, 'data:', 'blob:'],
  'font-src': [SELF, 'data:'],
  'media-src': [SELF, 'data:', 'blob:'],
  'manifest-src': [SELF],
  // One console signs in to any instance.
  'connect-src': [SELF, 'https:', 'wss:'],
  'base-uri': ["'none'"],
  'form-action': ["'none'"],
  'frame-ancestors': ["'none'"],
};

/** What the Maps JavaScript API needs besides. */
const GOOGLE_MAP: Directives = {
  'script-src': [
    'https://maps.googleapis.com',
    'https://maps.gstatic.com',
    "'unsafe-eval'",
    'blob:',
  ],
  'style-src': ['https://fonts.googleapis.com'],
  'img-src': [
    'https://*.googleapis.com',
    'https://*.gstatic.com',
    'https://*.google.com',
    'https://*.googleusercontent.com',
  ],
  'font-src': ['https://fonts.gstatic.com'],
  'connect-src': ['data:', 'blob:'],
  'frame-src': ['https://*.google.com'],
  'worker-src': ['blob:'],
};

function directivesFor(withMap: boolean): Directives {
  const directives = { ...OWN_FILES };
  for (const [name, sources] of withMap ? Object.entries(GOOGLE_MAP) : []) {
    directives[name] = [...(directives[name] ?? []), ...sources];
  }
  return directives;
}

/** The web console at /app/. */
export const webConsole: FastifyPluginAsync<{
  folder: string;
  withMap: boolean;
}> = async (app, { folder, withMap }) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: directivesFor(withMap),
    },
    // It would bind every other service on the same host name to HTTPS too.
    strictTransportSecurity: false,
    // A Maps key is restricted by the page's origin.
    referrerPolicy: { policy: 'strict-origin' },
  });

  const assets = path.join(folder, 'assets', path.sep);
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      // An asset's name holds a hash of its content.
      reply.header(
        'cache-control',
        file.startsWith(assets)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });

  const options = {
    config: { access: 'public' },
    schema: { hide: true },
  } as const;
  app.get('/', options, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', options, (_request, reply) => reply.redirect('/app/'));
  app.get<{ Params: { '*': string } }>('/app/*', options, (request, reply) => {
    const file = request.params['*'];
    if (file.split(/[/\\]/).includes('..'))
      throw new Refusal(404, 'not_found', 'No such file');
    // A path with no extension is one of the app's screens.
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
};
