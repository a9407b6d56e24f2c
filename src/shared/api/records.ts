import { useQuery } from '@tanstack/react-query';
import { changesTo } from './changesTo';
import { useWrite } from './queries';
import { useApi } from './session';

export interface FormRecord<Entity> {
  /** False for a new record, which has nothing to load. */
  wanted: boolean;
  data: Entity | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** A form takes its defaults once, so it gets a fresh copy of its own, which live changes leave alone. */
export function useFormRecord<Entity>(
  path: string | undefined,
): FormRecord<Entity> {
  const api = useApi();
  const wanted = path !== undefined;
  const { data, error, refetch } = useQuery({
    queryKey: ['form', path],
    queryFn: () => api.get<Entity>(path ?? ''),
    enabled: wanted,
    staleTime: 'static',
  });
  return { wanted, data, error, refetch };
}

export type Save<Input, Answer> = (values: Input) => Promise<Answer>;

/** Creates a record under `root`, or sends what differs from `saved`. */
export function useSaveRecord<Input extends object, Answer>(
  root: string,
  saved: { id: string } | undefined,
  alsoChanges: string[] = [],
): Save<Input, Answer> {
  return useWrite(
    (api, values: Input) =>
      saved
        ? api.put<Answer>(`/${root}/${saved.id}`, changesTo(saved, values))
        : api.post<Answer>(`/${root}`, values),
    [root, ...alsoChanges],
  );
}

export type Delete = (id: string) => Promise<void>;

export function useDeleteRecord(root: string, changes = [root]): Delete {
  return useWrite((api, id: string) => api.delete(`/${root}/${id}`), changes);
}

interface RecordHooks<Entity, Input, Answer> {
  useToEdit: (id: string | undefined) => FormRecord<Entity>;
  useSave: (saved: Entity | undefined) => Save<Input, Answer>;
  useDelete: () => Delete;
}

/** What a form needs for the records under `root`. Saving one also outdates `alsoChanges`. */
export function recordHooks<
  Entity extends { id: string },
  Input extends object,
  Answer = Entity,
>(root: string, alsoChanges?: string[]): RecordHooks<Entity, Input, Answer> {
  return {
    useToEdit: id => useFormRecord(id && `/${root}/${id}`),
    useSave: saved => useSaveRecord(root, saved, alsoChanges),
    useDelete: () => useDeleteRecord(root),
  };
}
