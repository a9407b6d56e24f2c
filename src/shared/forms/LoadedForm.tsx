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
  const { data, error, isFetchedAfterMount, refetch } = useApiQuery<Entity>(
    path ?? '',
    undefined,
    {
      enabled: path !== undefined,
      refetchOnMount: 'always',
    },
  );
  if (path === undefined) return children(undefined);
  if (data !== undefined && isFetchedAfterMount) return children(data);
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
