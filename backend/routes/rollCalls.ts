import { z } from 'zod';
import { id, idParams, pageOf, pageQuery } from '../../domain/fields';
import {
  addedPerson,
  rollCall,
  rollCallEntry,
  rollCallInput,
  rollCallSummary,
  tickInput,
} from '../../domain/rollCall';
import { language } from '../../domain/vocabulary';
import { sendFile } from '../export/download';
import type { Routes } from './routes';

export const rollCallRoutes: Routes = async (
  app,
  { services: { rollCalls, rollCallRecords: records } },
) => {
  const config = { access: 'accountForPeople' } as const;

  app.get(
    '/roll-calls',
    {
      config,
      schema: {
        summary: 'List roll calls, newest first',
        querystring: pageQuery.extend({ cursor: id.optional() }),
        response: { 200: pageOf(rollCallSummary) },
      },
    },
    ({ query }) => records.list(query),
  );

  app.post(
    '/roll-calls',
    {
      config,
      schema: {
        summary: 'Start a roll call, or join the one that is running',
        body: rollCallInput.nullish(),
        response: { 200: rollCall, 201: rollCall },
      },
    },
    async ({ principal, body }, reply) => {
      const started = await rollCalls.start(principal, body ?? {});
      return reply
        .code(started.isNew ? 201 : 200)
        .send(await records.get(started.id, principal));
    },
  );

  app.get(
    '/roll-calls/:id',
    {
      config,
      schema: {
        summary: 'Read a roll call. Each look is logged',
        params: idParams,
        response: { 200: rollCall },
      },
    },
    ({ principal, params }) => records.get(params.id, principal),
  );

  app.post(
    '/roll-calls/:id/entries',
    {
      config,
      schema: {
        summary: 'Add a person',
        params: idParams,
        body: addedPerson,
        response: { 201: rollCall },
      },
    },
    async ({ principal, params, body }, reply) => {
      await rollCalls.add(principal, params.id, body);
      return reply.code(201).send(await records.get(params.id, principal));
    },
  );

  app.put(
    '/roll-calls/:id/entries/:entryId',
    {
      config,
      schema: {
        summary: 'Tick a person off, or take the tick back',
        params: idParams.extend({ entryId: id }),
        body: tickInput,
        response: { 200: rollCallEntry },
      },
    },
    ({ principal, params, body }) =>
      rollCalls.tick(principal, params.id, params.entryId, body.status),
  );

  app.post(
    '/roll-calls/:id/end',
    {
      config,
      schema: {
        summary: 'End a roll call',
        params: idParams,
        response: { 200: rollCall },
      },
    },
    async ({ principal, params }) => {
      await rollCalls.end(principal, params.id);
      return records.get(params.id, principal);
    },
  );

  app.get(
    '/roll-calls/:id/report',
    {
      config: { ...config, costly: true },
      schema: {
        summary: 'The roll call as a PDF',
        params: idParams,
        querystring: z.object({ lang: language.default('en') }),
      },
    },
    async ({ principal, params, query }, reply) =>
      sendFile(
        reply,
        'roll-call',
        'pdf',
        await records.report(params.id, query.lang, principal),
      ),
  );
};
