import type { ReactNode } from 'react';
import type { FormRecord } from '../api/records';
import { Screen } from '../components/Screen';
import { ErrorState, LoadingState } from '../components/States';

interface Props<Entity> {
  title: string;
  record: FormRecord<Entity>;
  children: (entity: Entity | undefined) => ReactNode;
}

export function LoadedForm<Entity>({
  title,
  record: { wanted, data, error, refetch },
  children,
}: Props<Entity>): ReactNode {
  if (!wanted || data !== undefined) return children(data);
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
