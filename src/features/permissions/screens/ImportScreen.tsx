import { type ReactElement, type ReactNode, useState } from 'react';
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
import { ImportProfile } from '../components/ImportProfile';
import { ImportProgressBar } from '../components/ImportProgressBar';
import { ImportReport } from '../components/ImportReport';
import { MissingHolders } from '../components/MissingHolders';
import { type ImportSteps, useImportSteps } from '../hooks/useImportSteps';

function Start({
  onChoose,
  children,
}: {
  onChoose: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('imports');
  const errorWords = useErrorWords();
  const save = useExportPermissions({});
  return (
    <>
      <Column>
        <SectionLabel>{t('import')}</SectionLabel>
        <Text tone="soft">{t('importHint')}</Text>
        {children}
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
  if (stage === 'open' || stage === 'unsure' || !result)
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
  const [profileId, setProfileId] = useState<string>();
  const { request, result, stage, progress, error } = steps;
  const saved = stage === 'saved';
  const mayChange = !saved && stage !== 'saving';
  const choose = (): void => steps.choose(profileId);
  const change = (choices: Partial<typeof request>): void => {
    if (request) steps.preview({ ...request, ...choices });
  };
  const profile = (
    <ImportProfile
      value={profileId}
      onChange={id => {
        setProfileId(id);
        change({ profileId: id });
      }}
    />
  );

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
        <Start onChoose={choose}>{profile}</Start>
      )}
      {request && result && (
        <>
          {mayChange && result.sheets.length > 1 && (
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
          {mayChange && profile}
          <ImportReport result={result} stage={stage} />
          {(saved ||
            (stage === 'previewed' &&
              result.created + result.updated === 0 &&
              result.unchanged > 0)) && (
            <MissingHolders missing={result.missing ?? []} />
          )}
          {mayChange && (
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
