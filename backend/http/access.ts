import type { FastifyInstance, FastifyRequest } from 'fastify';
import { can, type Ability } from '../../domain/roles';
import type { Principal } from '../principal';
import { Refusal } from '../refusal';
import type { Sessions } from '../services/accounts';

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

/** Checks the token and the role table before a body is read. */
export function guardRoutes(app: FastifyInstance, sessions: Sessions): void {
  app.decorateRequest('actor');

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

  app.addHook('onRequest', (request, reply, done) => {
    const { access = 'signedIn' } = request.routeOptions.config;
    if (access === 'public' || request.is404) return done();

    const principal = sessions.authenticate(bearerToken(request));
    if (!principal) {
      reply.header('www-authenticate', 'Bearer');
      return done(new Refusal(401, 'unauthorized', 'Sign in first'));
    }
    if (access !== 'signedIn' && !can(principal.role, access)) {
      return done(
        new Refusal(
          403,
          'forbidden',
          `The ${principal.role} role may not do this`,
        ),
      );
    }
    request.principal = principal;
    done();
  });
}
