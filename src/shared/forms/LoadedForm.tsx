import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import type { FormRecord } from '../api/records';
import { Screen } from '../components/Screen';
import { ErrorState, LoadingState } from '../components/States';
import { NewerRecordContext } from './formContext';

interface Props<Entity> {
  title: string;
  record: FormRecord<Entity>;
  /** Derive the form's defaults from `entity` on every render: it is replaced when a save meets another user's. */
  children: (entity: Entity | undefined) => ReactNode;
}

export function LoadedForm<Entity>({
  title,
  record: { wanted, data, error, refetch },
  children,
}: Props<Entity>): ReactNode {
  const [newer, setNewer] = useState<object>();
  const newerRecord = useMemo(() => ({ newer, setNewer }), [newer]);
  if (!wanted || data !== undefined)
    return (
      <NewerRecordContext value={newerRecord}>
        {children((newer as Entity | undefined) ?? data)}
      </NewerRecordContext>
    );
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
