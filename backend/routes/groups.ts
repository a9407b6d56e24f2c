import { group, groupInput } from '../../domain/group';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const groupRoutes: Routes = async (app, { services }) => {
  await addEditableRoutes(app, {
    path: '/groups',
    input: groupInput,
    newInput: groupInput.extend({
      barrierIds: groupInput.shape.barrierIds.default([]),
    }),
    whole: true,
    entity: group,
    service: services.groups,
  });
};
