import type {
  AccessAnswer,
  AccessQuestion,
  MovementChoices,
  MovementDetail,
  MovementFilter,
} from '../../../../domain/movement';
import type { ActivityEntry } from '../../../../domain/activity';
import {
  type ExportFormat,
  MEDIA_TYPES,
} from '../../../../domain/exportFormat';
import { SECOND } from '../../../../domain/time';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../../../shared/api';
import type { Mutation, PagedQuery, Query } from '../../../shared/api';
import { useLanguage, useLiveMessage } from '../../../shared/hooks';
import type { HistoryFilter } from '../hooks/useHistoryFilter';

/** The live link does not carry the activity log. */
const REFRESH_MS = 5 * SECOND;

export function useActivity(
  filter: HistoryFilter['activity'],
  refreshing: boolean,
): PagedQuery<ActivityEntry> {
  return usePagedQuery('/activity', filter, {
    refetchInterval: refreshing && REFRESH_MS,
    // A link that returns must not move the rows under the reader.
    staleTime: 'static',
  });
}

export function useMovement(id: string): Query<MovementDetail> {
  const query = useApiQuery<MovementDetail>(`/movements/${id}`);
  useLiveMessage('movement', message => {
    if (message.movement.id === id) void query.refetch();
  });
  return query;
}

export function useMovementChoices(): Query<MovementChoices> {
  return useApiQuery('/movements/choices');
}

export function useAccessCheck(): Mutation<AccessAnswer, AccessQuestion> {
  return useApiMutation((api, question: AccessQuestion) =>
    api.post<AccessAnswer>('/permissions/check', question),
  );
}

interface MovementExport {
  filter: MovementFilter;
  format: ExportFormat;
  /** Without its extension. */
  fileName: string;
  onProgress: (bytes: number) => void;
}

export function useExportMovements({
  filter,
  format,
  fileName,
  onProgress,
}: MovementExport): Mutation<void> {
  const lang = useLanguage();
  return useApiMutation(api =>
    api.save(
      '/movements/export',
      { ...filter, format, lang },
      {
        fileName: `${fileName}.${format}`,
        mimeType: MEDIA_TYPES[format],
        onProgress,
      },
    ),
  );
}
