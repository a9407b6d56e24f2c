import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApi } from '../api/session';
import { Screen } from '../components/Screen';
import { ErrorState, LoadingState } from '../components/States';

interface Props<Entity> {
  title: string;
  /** Of the entity to edit; none for a new one. */
  path: string | undefined;
  children: (entity: Entity | undefined) => ReactNode;
}

/** A form takes its defaults once, so it gets a fresh copy of its own, which live changes leave alone. */
export function LoadedForm<Entity>({
  title,
  path,
  children,
}: Props<Entity>): ReactNode {
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['form', path],
    queryFn: () => api.get<Entity>(path ?? ''),
    enabled: path !== undefined,
    staleTime: 'static',
  });
  if (path === undefined || data !== undefined) return children(data);
  return (
    <Screen title={title} width="narrow">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
