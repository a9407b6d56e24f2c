import {
  type ExportFormat,
  MEDIA_TYPES,
} from '../../../../domain/exportFormat';
import {
  type Stats,
  statsFileName,
  type StatsGrain,
  type StatsRange,
} from '../../../../domain/stats';
import { useApiMutation, useApiQuery } from '../../../shared/api';
import type { Mutation, Query } from '../../../shared/api';
import { useLanguage } from '../../../shared/hooks';

export function useStats(
  range: StatsRange,
  by: StatsGrain,
  enabled: boolean,
): Query<Stats> {
  return useApiQuery('/stats', { ...range, by }, { enabled });
}

export function useExportStats(
  range: StatsRange,
): Mutation<void, ExportFormat> {
  const lang = useLanguage();
  return useApiMutation(
    (api, format: ExportFormat) =>
      api.save(
        '/stats/export',
        { ...range, format, lang },
        {
          fileName: `${statsFileName(range)}.${format}`,
          mimeType: MEDIA_TYPES[format],
        },
      ),
    // Movements may have come in since the screen was loaded, and the file counts them.
    { invalidates: ['stats'] },
  );
}
