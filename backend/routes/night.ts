import { barrier, barrierInput, type Barrier } from '../../domain/barrier';
import { groupNightInput, nightPart, partsOfNight } from '../../domain/night';
import { refuseIfStale, type EditableRecord } from '../http/versions';
import { found } from '../refusal';
import { withoutLiveFacts } from './barriers';
import type { Routes } from './routes';

export const nightRoutes: Routes = async (
  app,
  { services: { layout, barriers } },
) => {
  const members: EditableRecord<Barrier> = {
    entity: barrier,
    fields: barrierInput,
    current: id => barriers.get(id),
    withoutLiveFacts,
  };

  app.put(
    '/night',
    {
      config: { access: 'administer' },
      schema: {
        summary: 'Give every member of a group one night set-up',
        body: groupNightInput,
        response: { 200: groupNightInput },
      },
    },
    async ({ body, principal }) => {
      const { barrierIds } = found(layout.group(body.groupId), 'group');
      const changes = partsOfNight(body.night, body.only ?? nightPart.options);
      await app.editTurns.take(barrierIds, async () => {
        for (const [id, version] of Object.entries(body.versions ?? {}))
          await refuseIfStale(members, id, version, principal);
        await barriers.changeNight(barrierIds, changes, principal);
      });
      return body;
    },
  );
};
