import { z } from 'zod';
import {
  codeCheck,
  codeEnrolment,
  passwordChange,
  passwordCheck,
  signedIn,
  signInInput,
  signInRefusal,
  user,
  type SignInInput,
} from '../../domain/user';
import { bearerToken } from '../http/access';
import { limitGuesses } from '../http/rates';
import type { Routes } from './routes';

export const authRoutes: Routes = async (app, { services }) => {
  const { signIn, sessions, users, ownAccount } = services;
  const guessSignIn = limitGuesses(
    app,
    request => (request.body as SignInInput).email,
  );
  const guessOwn = limitGuesses(app, request => request.principal.id);
  const config = { access: 'ownAccount' } as const;

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: {
        body: signInInput,
        response: { 200: signedIn, 401: signInRefusal },
      },
    },
    (request, reply) =>
      guessSignIn(reply, () => signIn(request.body, request.ip)),
  );

  app.post(
    '/auth/logout',
    { config, schema: { response: { 204: z.undefined() } } },
    async (request, reply) => {
      await sessions.end(bearerToken(request));
      reply.code(204);
    },
  );

  app.get(
    '/auth/me',
    { config, schema: { response: { 200: user } } },
    request => users.get(request.principal.id),
  );

  app.post(
    '/auth/password',
    {
      config,
      schema: { body: passwordChange, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await guessOwn(reply, () =>
        ownAccount.changePassword(
          request.principal,
          bearerToken(request),
          request.body,
        ),
      );
      reply.code(204);
    },
  );

  app.post(
    '/auth/codes',
    {
      config,
      schema: { body: passwordCheck, response: { 200: codeEnrolment } },
    },
    ({ principal, body }, reply) =>
      guessOwn(reply, () => ownAccount.offerCodes(principal, body.password)),
  );

  app.post(
    '/auth/codes/confirm',
    { config, schema: { body: codeCheck, response: { 200: user } } },
    ({ principal, body }, reply) =>
      guessOwn(reply, () => ownAccount.confirmCodes(principal, body.code)),
  );

  app.post(
    '/auth/codes/remove',
    { config, schema: { body: passwordCheck, response: { 200: user } } },
    ({ principal, body }, reply) =>
      guessOwn(reply, () => ownAccount.removeCodes(principal, body.password)),
  );
};
