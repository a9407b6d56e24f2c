export { changesTo } from './changesTo';
export { createClient } from './client';
export type { ApiClient } from './client';
export { ApiError, hasCode } from './errors';
export { checkHealth } from './health';
export {
  keyOf,
  useApiMutation,
  useApiQuery,
  useInvalidate,
  usePagedQuery,
  useWrite,
} from './queries';
export type { Mutation, PagedQuery, Query } from './queries';
export {
  recordHooks,
  useDeleteRecord,
  useFormRecord,
  useSaveRecord,
} from './records';
export type { Delete, FormRecord, Save } from './records';
export { useApi } from './session';
export type { Session } from './session';
export { useErrorWords, useProblemWords } from './words';
