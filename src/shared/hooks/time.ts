import { useEffect, useMemo, useState } from 'react';
import { SECOND } from '../../../domain/time';
import type { Language } from '../../../domain/vocabulary';
import { usePreferences } from '../../store/preferences';
import { serverNow, useSite } from '../../store/site';
import { siteTimeFormat } from '../utils/siteTimeFormat';
import type { SiteTime } from '../utils/siteTimeFormat';
import { useSettings } from './site';

export function useLanguage(): Language {
  return usePreferences(state => state.language);
}

/** The backend's time, ticking. */
export function useNow(everyMs: number = SECOND): number {
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return deviceNow + useSite(site => site.clockOffset);
}

export function useSiteTime(): SiteTime {
  const zone = useSettings()?.timezone ?? 'UTC';
  const language = useLanguage();
  return useMemo(
    () => siteTimeFormat(zone, language, serverNow),
    [zone, language],
  );
}

export function useDebounced<Value>(value: Value, ms: number = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return settled;
}
