import type { ReactElement } from 'react';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import {
  type NightPart,
  nightPartsThatDiffer,
  nightSetup,
} from '../../../../domain/night';
import {
  Column,
  Notice,
  SectionLabel,
  Segments,
} from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  LoadedForm,
  SwitchField,
  useZodForm,
} from '../../../shared/forms';
import { useGroups } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useBarrierSetup, useSaveNight } from '../api/setup';
import { NightDifferences } from '../components/NightDifferences';
import { NightEdgeFields } from '../components/NightEdgeFields';
import { NightPreview } from '../components/NightPreview';
import { nightForm } from '../utils/forms';

interface Props {
  barrier: Barrier;
  groupId: string | null;
}

function offlineExitOf({ loopExitOffline, whenOffline }: Barrier): string {
  if (loopExitOffline) return 'loop';
  return whenOffline === 'permissions' ? 'credential' : 'keyOnly';
}

function NightSetupForm({ barrier, groupId }: Props): ReactElement {
  const { t } = useTranslation('modes');
  const [forAll, setForAll] = useState<NightPart[]>([]);
  const save = useSaveNight(barrier, forAll);
  const form = useZodForm(nightForm, { groupId, night: barrier.night });
  const { control } = form;
  const [night, chosenId] = useWatch({ control, name: ['night', 'groupId'] });
  const groups = useGroups().filter(each => barrier.groupIds.includes(each.id));
  const group = groups.find(each => each.id === chosenId);
  const automatic = night.from !== null;
  const draft = nightSetup.safeParse(night).data;

  const setAutomatic = (on: boolean): void => {
    if (on === automatic) return;
    const edges = on
      ? { from: 'sunset', to: 'sunrise' }
      : { from: null, to: null };
    form.setValue(
      'night',
      { ...night, ...edges, fromOffsetMinutes: 0, toOffsetMinutes: 0 },
      { shouldDirty: true },
    );
  };

  return (
    <FormScreen
      title={t('nightSetup.title')}
      subtitle={group?.name ?? barrier.name}
      form={form}
      onSave={save}
    >
      <Segments
        label={t('nightSetup.switched')}
        options={[
          { value: false, label: t('nightSetup.byHand') },
          { value: true, label: t('nightSetup.automatic') },
        ]}
        value={automatic}
        onChange={setAutomatic}
      />
      {automatic && (
        <>
          <NightEdgeFields form={form} edge="from" />
          <NightEdgeFields form={form} edge="to" />
          {draft && <NightPreview place={barrier} night={draft} />}
        </>
      )}
      <Column>
        <SectionLabel>{t('nightSetup.atNight')}</SectionLabel>
        <SwitchField
          control={control}
          name="night.suspendsOpenWindows"
          label={t('nightSetup.suspends')}
          hint={t('nightSetup.suspendsHint')}
        />
        <SwitchField
          control={control}
          name="night.manualExit"
          label={t('exit.title')}
          hint={t('nightSetup.manualExitHint')}
        />
        {night.manualExit && (
          <Notice icon="lan-disconnect">
            {t(`outage:night.${offlineExitOf(barrier)}`)}
          </Notice>
        )}
      </Column>
      {groups.length > 0 && (
        <ChoiceField
          control={control}
          name="groupId"
          label={t('nightSetup.applyTo')}
          noneLabel={t('nightSetup.only', { name: barrier.name })}
          options={groups.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {group && draft && (
        <NightDifferences
          groupId={group.id}
          night={draft}
          saved={[...nightPartsThatDiffer(barrier.night, draft), ...forAll]}
          onUseForAll={part => setForAll([...forAll, part])}
        />
      )}
    </FormScreen>
  );
}

export function NightSetupScreen({
  route,
}: ScreenProps<'NightSetup'>): ReactElement {
  const { t } = useTranslation('modes');
  const { barrierId, groupId = null } = route.params;
  const record = useBarrierSetup(barrierId);
  return (
    <LoadedForm title={t('nightSetup.title')} record={record}>
      {barrier =>
        barrier && <NightSetupForm barrier={barrier} groupId={groupId} />
      }
    </LoadedForm>
  );
}
