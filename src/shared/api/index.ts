export { createClient } from './client';
export type { ApiClient, Params } from './client';
export { ApiError, hasCode } from './errors';
export {
  keyOf,
  useApiMutation,
  useApiQuery,
  useInvalidate,
  usePagedQuery,
} from './queries';
export type { PagedQuery } from './queries';
export { useApi } from './session';
export type { Session } from './session';
export { useErrorWords, useProblemWords } from './words';
