import {
  barrier,
  barrierFor,
  barrierInput,
  sensorReading,
  type Barrier,
} from '../../domain/barrier';
import { idParams, pageOf } from '../../domain/fields';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

/** An output's present state is no part of a barrier's version. */
export function withoutLiveFacts(full: Barrier): object {
  return {
    ...full,
    outputs: full.outputs.map(output => ({
      ...output,
      on: null,
      mismatch: null,
    })),
  };
}

export const barrierRoutes: Routes = async (app, { services }) => {
  await addEditableRoutes(app, {
    path: '/barriers',
    input: barrierInput,
    whole: true,
    entity: barrier,
    service: services.barriers,
    seenBy: barrierFor,
    withoutLiveFacts,
  });

  app.get(
    '/barriers/:id/readings',
    {
      config: { access: 'readSite' },
      schema: {
        tags: ['barriers'],
        summary: 'The latest sensor reading of each kind',
        params: idParams,
        response: { 200: pageOf(sensorReading) },
      },
    },
    async ({ params }) => ({
      items: await services.readings.latest(
        services.barriers.get(params.id).id,
      ),
      next: null,
    }),
  );
};
