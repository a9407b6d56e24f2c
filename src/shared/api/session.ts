import type { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { User } from '../../../domain/user';
import type { Instance } from '../types/instance';
import type { ApiClient } from './client';

/** Everything that belongs to one sign-in at one instance, and ends with it. */
export interface Session {
  instance: Instance;
  user: User;
  api: ApiClient;
  queryClient: QueryClient;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in user');
  return session;
}

export function useApi(): ApiClient {
  return useSession().api;
}
