import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Column,
  IconRow,
  Notice,
  Screen,
  SectionLabel,
  Text,
} from '../../../shared/components';
import { SearchChoiceInput } from '../../../shared/forms';
import { useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useExportPermissions } from '../api/files';
import { ImportColumns } from '../components/ImportColumns';
import { ImportProgressBar } from '../components/ImportProgressBar';
import { ImportReport } from '../components/ImportReport';
import { MissingHolders } from '../components/MissingHolders';
import { type ImportSteps, useImportSteps } from '../hooks/useImportSteps';
import { useProfileOptions } from '../hooks/useProfileOptions';

function Start({ onChoose }: { onChoose: () => void }): ReactElement {
  const { t } = useTranslation('imports');
  const errorWords = useErrorWords();
  const save = useExportPermissions({});
  return (
    <>
      <Column>
        <SectionLabel>{t('import')}</SectionLabel>
        <Text tone="soft">{t('importHint')}</Text>
        <Button
          icon="file-upload-outline"
          label={t('choose')}
          onPress={onChoose}
        />
      </Column>
      <Column>
        <SectionLabel>{t('export')}</SectionLabel>
        <Text tone="soft">{t('exportHint')}</Text>
        {save.error && <Notice tone="danger">{errorWords(save.error)}</Notice>}
        <Button
          kind="outline"
          icon="file-download-outline"
          label={t('exportAll')}
          busy={save.isPending}
          onPress={save.mutate}
        />
      </Column>
    </>
  );
}

function NextStep({
  steps,
  onDone,
}: {
  steps: ImportSteps;
  onDone: () => void;
}): ReactElement | null {
  const { t } = useTranslation('imports');
  const { request, result, stage, progress } = steps;
  if (progress) return <ImportProgressBar {...progress} />;
  if (!request) return null;
  if (stage === 'saved') return <Button label={t('done')} onPress={onDone} />;
  if (stage === 'open' || !result)
    return (
      <Button
        kind="outline"
        label={t('checkAgain')}
        onPress={() => steps.preview(request)}
      />
    );
  const count = result.created + result.updated;
  if (count === 0)
    return result.problems.length === 0 ? (
      <Button label={t('done')} onPress={onDone} />
    ) : (
      <Button disabled label={t('nothingToSave')} onPress={steps.save} />
    );
  return (
    <Button
      label={t(result.problems.length > 0 ? 'saveAndSkip' : 'save', { count })}
      onPress={steps.save}
    />
  );
}

export function ImportScreen({
  navigation,
}: ScreenProps<'PermissionImport'>): ReactElement {
  const { t } = useTranslation('imports');
  const steps = useImportSteps();
  const profiles = useProfileOptions();
  const { request, result, stage, progress, error } = steps;
  const saved = stage === 'saved';
  const choose = (): void => steps.choose(request?.profileId);
  // The choices rest while a request runs, so that what is saved is what was shown.
  const change = (choices: Partial<typeof request>): void => {
    if (request && !progress) steps.preview({ ...request, ...choices });
  };

  return (
    <Screen
      title={t('title')}
      subtitle={useSiteName()}
      width="narrow"
      footer={
        (request ?? error) && (
          <Column>
            {error && <Notice tone="danger">{error}</Notice>}
            <NextStep
              steps={steps}
              onDone={() => navigation.popTo('Permissions')}
            />
          </Column>
        )
      }
    >
      {request ? (
        <IconRow
          icon="file-table-outline"
          title={request.file.name}
          right={
            <Button
              compact
              kind="outline"
              label={t('chooseAnother')}
              disabled={Boolean(progress)}
              onPress={choose}
            />
          }
        />
      ) : (
        <Start onChoose={choose} />
      )}
      {request && result && (
        <>
          {!saved && result.sheets.length > 1 && (
            <SearchChoiceInput
              label={t('sheet')}
              options={result.sheets.map(name => ({
                value: name,
                label: name,
              }))}
              value={result.sheet ?? ''}
              onChange={sheet => change({ sheet, columns: undefined })}
            />
          )}
          {!saved && profiles.length > 0 && (
            <SearchChoiceInput
              label={t('profile')}
              hint={t('profileHint')}
              options={[{ value: '', label: t('noProfile') }, ...profiles]}
              value={request.profileId ?? ''}
              onChange={id => change({ profileId: id || undefined })}
            />
          )}
          {!saved && profiles.length === 0 && (
            <Notice
              tone="warn"
              action={{
                label: t('addProfile'),
                onPress: () => navigation.navigate('ProfileForm'),
              }}
            >
              {t('noProfiles')}
            </Notice>
          )}
          <ImportReport result={result} saved={saved} />
          {(saved ||
            (stage === 'previewed' &&
              result.created + result.updated === 0 &&
              result.unchanged > 0)) && (
            <MissingHolders missing={result.missing ?? []} />
          )}
          {!saved && (
            <ImportColumns
              columns={result.columns}
              chosen={request.columns}
              onChange={columns => change({ columns })}
            />
          )}
        </>
      )}
    </Screen>
  );
}
