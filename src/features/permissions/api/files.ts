import { useState } from 'react';
import { MEDIA_TYPES } from '../../../../domain/exportFormat';
import type { PermissionFilter } from '../../../../domain/permission';
import type {
  ImportProgress,
  ImportQuery,
  ImportResult,
} from '../../../../domain/permissionImport';
import { useApiMutation, useApiQuery } from '../../../shared/api';
import type { Mutation } from '../../../shared/api';
import { useLanguage } from '../../../shared/hooks';
import type { PickedFile } from '../../../shared/platform/types';

const PROGRESS_EVERY_MS = 400;

export interface ImportRequest extends Pick<
  ImportQuery,
  'profileId' | 'columns' | 'sheet'
> {
  file: PickedFile;
}

export interface Progress {
  step: NonNullable<ImportProgress['step']> | 'sending';
  share: number;
}

export type ImportRun = Mutation<
  ImportResult,
  ImportRequest & Pick<ImportQuery, 'dryRun' | 'skipProblems'>
>;

/** A dry run or the import itself, with its progress while it is under way. */
export function useImport(): { run: ImportRun; progress: Progress | null } {
  const [sent, setSent] = useState(0);
  const run: ImportRun = useApiMutation(
    (api, { file, columns, ...params }) => {
      setSent(0);
      return api.upload('/permissions/import', file.content, {
        params: { ...params, columns: columns?.join(), listMissing: true },
        onProgress: setSent,
      });
    },
    { invalidates: ['permissions'] },
  );
  const reported = useApiQuery<ImportProgress>(
    '/permissions/import/progress',
    undefined,
    {
      enabled: run.isPending,
      refetchInterval: PROGRESS_EVERY_MS,
    },
  );
  if (!run.isPending) return { run, progress: null };
  const { step, share = 0 } =
    (reported.dataUpdatedAt > run.submittedAt && reported.data) || {};
  return {
    run,
    progress: step ? { step, share } : { step: 'sending', share: sent },
  };
}

export function useExportPermissions(filter: PermissionFilter): Mutation<void> {
  const lang = useLanguage();
  return useApiMutation(api =>
    api.save(
      '/permissions/export',
      { ...filter, format: 'csv', lang },
      { fileName: 'permissions.csv', mimeType: MEDIA_TYPES.csv },
    ),
  );
}
