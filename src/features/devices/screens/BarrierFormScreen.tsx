import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  barrierType,
  isEscapeRouteByDefault,
  whenForced,
  type Barrier,
} from '../../../../domain/barrier';
import { DeleteButton, type Option } from '../../../shared/components';
import {
  ChoiceField,
  FormScreen,
  LoadedForm,
  MissingChoices,
  NumberField,
  SwitchField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useControllers, useSchedules } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { DependantsNotice } from '../../permissions';
import { typeWord } from '../../commands';
import {
  useBarrierToEdit,
  useDeleteBarrier,
  useSaveBarrier,
} from '../api/barriers';
import {
  ChannelField,
  PanicField,
  PlaceField,
} from '../components/BarrierFields';
import { OfflineFields } from '../components/OfflineFields';
import { useAnnouncedType } from '../hooks/useAnnouncedType';
import { barrierForm, valuesOf } from '../utils/barrierForm';

interface FormProps {
  title: string;
  barrier: Barrier | undefined;
  controllerId: string;
}

function BarrierForm({
  title,
  barrier,
  controllerId,
}: FormProps): ReactElement {
  const { t } = useTranslation('devices');
  const defaults = valuesOf(barrier, controllerId);
  const save = useSaveBarrier(barrier, defaults);
  const remove = useDeleteBarrier();
  const form = useZodForm(barrierForm, defaults);
  const { control } = form;
  const controllers = useControllers();
  const schedules = useSchedules();
  const byName = ({ id, name }: { id: string; name: string }): Option => ({
    value: id,
    label: name,
  });

  useAnnouncedType(form, !barrier);

  // Choosing a door or turnstile marks it as an escape route; an existing mark is never taken away.
  useEffect(
    () =>
      form.subscribe({
        name: 'type',
        exact: true,
        formState: { values: true },
        callback: ({ values: { type }, name }) => {
          if (name !== 'type') return;
          const escape = isEscapeRouteByDefault(type) || barrier?.escapeRoute;
          form.setValue('escapeRoute', escape ?? false, { shouldDirty: true });
        },
      }),
    [form, barrier?.escapeRoute],
  );

  return (
    <FormScreen
      title={title}
      subtitle={barrier?.name}
      form={form}
      onSave={save}
    >
      <TextField control={control} name="name" label={t('name')} />
      <ChoiceField
        control={control}
        name="type"
        look="menu"
        label={t('barrier.type')}
        options={barrierType.options.map(value => ({
          value,
          label: typeWord(t, value),
        }))}
      />
      <MissingChoices list="/controllers" />
      <ChoiceField
        control={control}
        name="controllerId"
        look="menu"
        label={t('controller.title')}
        options={controllers.map(byName)}
      />
      <ChannelField form={form} />
      <PlaceField form={form} barrierId={barrier?.id} />
      <MissingChoices list="/schedules" />
      <ChoiceField
        control={control}
        name="scheduleId"
        look="menu"
        label={t('schedule')}
        noneLabel={t('barrier.noSchedule')}
        options={schedules.map(byName)}
      />
      <NumberField
        control={control}
        name="holdSeconds"
        label={t('barrier.hold')}
        hint={t('barrier.holdHint')}
      />
      <NumberField
        control={control}
        name="leftOpenSeconds"
        nullable
        label={t('barrier.leftOpen')}
        hint={t('barrier.leftOpenHint')}
      />
      <ChoiceField
        control={control}
        name="whenForced"
        look="menu"
        label={t('barrier.forced')}
        hint={t('barrier.forcedHint')}
        noneLabel={t('barrier.whenForced.automatic')}
        options={whenForced.options.map(value => ({
          value,
          label: t(`barrier.whenForced.${value}`),
        }))}
      />
      <SwitchField
        control={control}
        name="denialsCallDesk"
        label={t('barrier.callsDesk')}
        hint={t('barrier.callsDeskHint')}
      />
      <SwitchField
        control={control}
        name="escapeRoute"
        label={t('barrier.escapeRoute')}
        hint={t('barrier.escapeRouteHint')}
      />
      <SwitchField
        control={control}
        name="leavesSite"
        label={t('rollCall:onSite.leavesSite')}
        hint={t('rollCall:onSite.leavesSiteHint')}
      />
      <MissingChoices list="/groups" />
      <PanicField form={form} barrierId={barrier?.id} />
      <OfflineFields control={control} />
      {barrier && (
        <DeleteButton
          label={t('barrier.delete')}
          question={t('deleteQuestion', { name: barrier.name })}
          message={t('barrier.deleteEffect')}
          detail={<DependantsNotice kind="barrier" id={barrier.id} />}
          write={() => remove(barrier.id)}
        />
      )}
    </FormScreen>
  );
}

export function BarrierFormScreen({
  route,
}: ScreenProps<'BarrierForm'>): ReactElement {
  const { t } = useTranslation('devices');
  const { id, controllerId = '' } = route.params ?? {};
  const title = t(id ? 'barrier.edit' : 'barrier.add');
  const record = useBarrierToEdit(id);
  return (
    <LoadedForm title={title} record={record}>
      {barrier => (
        <BarrierForm
          title={title}
          barrier={barrier}
          controllerId={controllerId}
        />
      )}
    </LoadedForm>
  );
}
