import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IMPORT_LIMITS,
  type ImportResult,
} from '../../../../domain/permissionImport';
import { ApiError, useErrorWords } from '../../../shared/api';
import { pickFile } from '../../../shared/platform/pickFile';
import { type ImportRequest, type Progress, useImport } from '../api/files';

export interface ImportSteps {
  request: ImportRequest | null;
  /** The last answer. It stays on screen while the next dry run is under way. */
  result: ImportResult | null;
  /** `previewed`: the result is the dry run of exactly this request. `unsure`: the save was not refused, and not confirmed. */
  stage: 'open' | 'previewed' | 'saving' | 'saved' | 'unsure';
  progress: Progress | null;
  error: string | null;
  choose(profileId: string | undefined): void;
  preview(request: ImportRequest): void;
  save(): void;
}

/** Nothing is saved until its dry run has been shown. */
export function useImportSteps(): ImportSteps {
  const { t } = useTranslation('imports');
  const errorWords = useErrorWords();
  const { run, progress } = useImport();
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const [pickProblem, setPickProblem] = useState<string | null>(null);

  function preview(next: ImportRequest): void {
    setPickProblem(null);
    setRequest(next);
    run.mutate(
      { ...next, dryRun: true, skipProblems: true },
      { onSuccess: setResult },
    );
  }

  async function choose(profileId: string | undefined): Promise<void> {
    const file = await pickFile('spreadsheet', IMPORT_LIMITS.bytes);
    if (file === 'too_large') return setPickProblem(t('tooLarge'));
    if (!file) return;
    setResult(null);
    preview({ file, profileId });
  }

  function save(): void {
    if (!request || !result) return;
    // A problem that has come up since the dry run is skipped only if the admin agreed to skip any.
    run.mutate(
      { ...request, skipProblems: result.problems.length > 0 },
      { onSuccess: setResult },
    );
  }

  const isDryRun = run.variables?.dryRun;
  const finished = isDryRun ? 'previewed' : 'saved';
  const isRefused =
    run.error instanceof ApiError &&
    run.error.status >= 400 &&
    run.error.status < 500;
  const unanswered = run.isPending ? 'saving' : 'unsure';
  const unfinished = run.isIdle || isDryRun || isRefused ? 'open' : unanswered;
  return {
    request,
    result,
    stage: run.isSuccess ? finished : unfinished,
    progress,
    error: pickProblem ?? (run.error && errorWords(run.error)),
    choose: profileId =>
      void choose(profileId).catch(() => setPickProblem(t('notPicked'))),
    preview,
    save,
  };
}
