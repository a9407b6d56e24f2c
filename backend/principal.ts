import type { Role } from '../domain/roles';

/** The signed-in user behind a request, named as history will keep them. */
export interface Principal {
  id: string;
  name: string;
  role: Role;
}
