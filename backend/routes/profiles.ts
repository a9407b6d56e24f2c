import { profile, profileInput } from '../../domain/profile';
import { addEditableRoutes } from './editable';
import type { Routes } from './routes';

export const profileRoutes: Routes = async (app, { services }) => {
  await addEditableRoutes(app, {
    path: '/profiles',
    input: profileInput,
    entity: profile,
    service: services.profiles,
    readWith: 'readPermissions',
    editWith: 'managePermissions',
  });
};
