import { siteDateOf } from '../../../../domain/siteTime';
import { MINUTE } from '../../../../domain/time';
import { useNow, useSiteTime } from '../../../shared/hooks';

/** The site's date. It moves on at the site's midnight. */
export function useToday(): string {
  return siteDateOf(useNow(MINUTE), useSiteTime().zone);
}
