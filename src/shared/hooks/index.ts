export { useSession } from '../api/session';
export { useIsWide, useScreenWidth } from './layout';
export { useOpenRecord } from './openRecord';
export type { OpenRecord } from './openRecord';
export {
  useBarrierOptions,
  useCan,
  useControllers,
  useGroups,
  useLiveMessage,
  usePlans,
  useSchedules,
  useSettings,
  useSiteName,
} from './site';
export { useDebounced, useLanguage, useNow, useSiteTime } from './time';
