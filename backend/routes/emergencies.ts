import { z } from 'zod';
import {
  emergency,
  emergencyNoteInput,
  emergencyRecord,
  releaseEffect,
} from '../../domain/emergency';
import { id, idParams, pageOf, pageQuery } from '../../domain/fields';
import { language } from '../../domain/vocabulary';
import { sendFile } from '../export/download';
import type { Routes } from './routes';

export const emergencyRoutes: Routes = async (app, { services }) => {
  const { emergencyRecords } = services;
  const tags = ['emergencies'];
  const params = idParams;

  app.get(
    '/emergencies',
    {
      config: { access: 'readHistory' },
      schema: {
        tags,
        querystring: pageQuery.extend({ cursor: id.optional() }),
        response: { 200: pageOf(emergency) },
      },
    },
    ({ query }) => emergencyRecords.list(query),
  );

  app.get(
    '/emergencies/:id',
    {
      config: { access: 'readHistory' },
      schema: { tags, params, response: { 200: emergencyRecord } },
    },
    request => emergencyRecords.get(request.params.id, request.principal),
  );

  app.post(
    '/emergencies/:id/notes',
    {
      config: { access: 'command' },
      schema: {
        tags,
        params,
        body: emergencyNoteInput,
        response: { 201: emergencyRecord },
      },
    },
    async (request, reply) =>
      reply
        .code(201)
        .send(
          await emergencyRecords.addNote(
            request.params.id,
            request.body.note,
            request.principal,
          ),
        ),
  );

  app.get(
    '/emergencies/:id/release-effects',
    {
      config: { access: 'command' },
      schema: {
        tags,
        summary: 'What a release would do to each member',
        params,
        response: { 200: pageOf(releaseEffect) },
      },
    },
    async request => ({
      items: emergencyRecords.releaseEffects(
        request.params.id,
        request.principal,
      ),
      next: null,
    }),
  );

  app.get(
    '/emergencies/:id/report',
    {
      config: { access: 'readHistory', costly: true },
      schema: {
        tags,
        summary: 'The record as a PDF',
        params,
        querystring: z.object({ lang: language.default('en') }),
      },
    },
    async (request, reply) =>
      sendFile(
        reply,
        'emergency-lock',
        'pdf',
        await emergencyRecords.report(
          request.params.id,
          request.query.lang,
          request.principal,
        ),
      ),
  );
};
