export { createClient } from './client';
export type { ApiClient } from './client';
export { ApiError, hasCode } from './errors';
export {
  keyOf,
  useApiMutation,
  useApiQuery,
  useInvalidate,
  usePagedQuery,
} from './queries';
export { useApi } from './session';
export type { Session } from './session';
export { useErrorWords, useProblemWords } from './words';
