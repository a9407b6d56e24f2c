import type { User } from '../../../../domain/user';
import { useApiQuery } from '../../../shared/api';
import { useSession } from '../../../shared/hooks';

/** The session's user as they are now. Their role cannot differ: changing it ends the session. */
export function useOwnUser(): User {
  const { user } = useSession();
  return useApiQuery<User>('/auth/me').data ?? user;
}
