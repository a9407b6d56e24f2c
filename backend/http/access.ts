import type { FastifyInstance, FastifyRequest } from 'fastify';
import { can, type Ability } from '../../domain/roles';
import { notSignedIn, type Principal } from '../principal';
import { Refusal } from '../refusal';
import type { Tokens } from '../services/accounts';
import { noSuchRoute } from './errors';

export type Access = Ability | 'signedIn' | 'public';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. It is `signedIn` when left out. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    principal: Principal;
  }
}

export function bearerToken(request: FastifyRequest): string {
  return (
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? ''
  );
}

/** Checks the token and the role table before a body is read, and the token again when the request acts. */
export function guardRoutes(app: FastifyInstance, tokens: Tokens): void {
  app.decorateRequest('principal');

  app.addHook('onRoute', route => {
    const access = route.config?.access ?? 'signedIn';
    route.schema = Object.assign(
      {
        security: access === 'public' ? [] : [{ token: [] }],
        'x-access': access,
      },
      route.schema,
    );
  });

  app.addHook('onRequest', (request, _reply, done) => {
    const { access = 'signedIn' } = request.routeOptions.config;
    // Fastify would first read the body, from anyone.
    if (request.is404) return done(noSuchRoute());
    if (access === 'public') return done();

    const principal = tokens.authenticate(bearerToken(request));
    if (!principal) return done(notSignedIn());
    if (access !== 'signedIn' && !can(principal, access)) {
      return done(new Refusal(403, 'forbidden', 'Your role may not do this'));
    }
    request.principal = principal;
    done();
  });

  app.addHook('preHandler', (request, _reply, done) => {
    request.principal?.confirm();
    done();
  });
}
