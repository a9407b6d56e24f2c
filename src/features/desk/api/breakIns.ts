import type { BreakIn } from '../../../../domain/alert';
import type { Page } from '../../../../domain/fields';
import { useApiQuery, type Query } from '../../../shared/api';

export function useBreakIns(): Query<Page<BreakIn>> {
  return useApiQuery('/break-ins');
}
