import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import websocket from '@fastify/websocket';
import fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { links } from '../links';
import { ROUTES } from '../routes';
import type { Services } from '../services';
import { TurnsByKey } from '../services/oneAtATime';
import type { KeyPair } from '../tls/certificates';
import { guardRoutes } from './access';
import { limitBuffers } from './buffers';
import { webConsole } from './console';
import { answerErrors, sendError } from './errors';
import { limitHeavyRequests } from './heavy';
import { createOnlyOnce } from './idempotency';
import { BODY_BYTES, FRAME_BYTES, TIMEOUTS } from './limits';
import { validatorWithNullAsAbsent } from './nulls';
import { describeRoutes } from './openapi';
import { limitRates } from './rates';
import { readInSlices } from './slices';

export interface AppOptions {
  context: Context;
  services: Services;
  keyPair: KeyPair;
  /** The built web console. Without it only the API is served. */
  consoleDir?: string;
  /** Settles when the start is complete. Requests wait for it. */
  ready: Promise<unknown>;
}

/** Many clients name the content type on every request, also on those with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parse(request, body, done),
  );
}

function neverUsed(): never {
  throw new Error('Routes declare their schemas with zod');
}

export async function buildApp({
  context,
  services,
  keyPair,
  consoleDir,
  ready,
}: AppOptions): Promise<FastifyInstance> {
  const { config } = context;
  const log: FastifyBaseLogger = context.log;
  const app: FastifyInstance = fastify({
    https: {
      cert: keyPair.cert,
      key: keyPair.key,
      handshakeTimeout: TIMEOUTS.request,
      // Node takes the longer of this and `requestTimeout` for the body, and by default looks only every 30 s.
      headersTimeout: TIMEOUTS.request,
      connectionsCheckingInterval: TIMEOUTS.checkedEvery,
    },
    loggerInstance: log,
    // URLs hold plates and names, so requests are not logged and need no logger of their own.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: logger => logger,
    bodyLimit: BODY_BYTES,
    requestTimeout: TIMEOUTS.request,
    trustProxy: config.trustProxy,
    frameworkErrors: sendError,
    // Zod does both jobs. Without these Fastify would load Ajv at every start.
    schemaController: {
      compilersFactory: {
        buildValidator: neverUsed,
        buildSerializer: neverUsed,
      },
    },
  });
  app.setValidatorCompiler(validatorWithNullAsAbsent);
  app.setSerializerCompiler(serializerCompiler);
  app.decorate('editTurns', new TurnsByKey());
  acceptEmptyJson(app);
  answerErrors(app);

  // First, because its hooks are what close the socket of a refused upgrade.
  await app.register(websocket, {
    options: { maxPayload: FRAME_BYTES },
    errorHandler(error, socket, request) {
      log.warn(
        { route: request.routeOptions.url, cause: error.message },
        'A link was dropped',
      );
      socket.terminate();
    },
  });
  // Tokens travel in a header and never in a cookie, so any origin may ask.
  await app.register(cors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: 'Content-Disposition, Retry-After',
    maxAge: 7200,
  });
  let isReady = false;
  void ready.then(() => (isReady = true));
  app.addHook('onRequest', (_request, reply, done) => {
    reply
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    if (isReady) done();
    else void ready.then(() => done());
  });
  guardRoutes(app, services.tokens);
  limitBuffers(app);
  readInSlices(app);
  await app.register(rateLimit, { global: false });
  limitRates(app, context.clock);
  limitHeavyRequests(app);
  createOnlyOnce(app, context);
  await describeRoutes(app);

  for (const routes of ROUTES) app.register(routes, { services });
  app.register(links, { services, context });
  if (consoleDir)
    app.register(webConsole, {
      folder: consoleDir,
      withMap: Boolean(config.mapsKey),
    });
  return app;
}
