import { schedule, scheduleInput } from '../../domain/schedule';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const scheduleRoutes: Routes = async (app, { services }) => {
  const { timezone, windows, exceptions } = scheduleInput.shape;
  await addEditableRoutes(app, {
    path: '/schedules',
    input: scheduleInput,
    newInput: scheduleInput.extend({
      timezone: timezone
        .optional()
        .transform(given => given ?? services.settings.current().timezone),
      windows: windows.default([]),
      exceptions: exceptions.default([]),
    }),
    entity: schedule,
    service: services.schedules,
  });
};
