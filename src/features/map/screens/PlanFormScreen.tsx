import { useNavigation, StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { planInput, type Plan } from '../../../../domain/plan';
import { DeleteButton, Text } from '../../../shared/components';
import {
  FormScreen,
  LoadedForm,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useDeletePlan, usePlanToEdit, useSavePlan } from '../api/plans';
import { PictureField } from '../components/PictureField';

const editedPlan = planInput.extend({ fileName: z.string() });
const newPlan = planInput.extend({
  fileName: z.string().min(1, 'Choose a picture'),
});

function PlanForm({
  title,
  plan,
}: {
  title: string;
  plan: Plan | undefined;
}): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const [picture, setPicture] = useState<Blob>();
  const [sent, setSent] = useState<number | null>(null);
  const save = useSavePlan(plan, setSent);
  const remove = useDeletePlan();
  const form = useZodForm(plan ? editedPlan : newPlan, {
    name: plan?.name ?? '',
    fileName: '',
  });
  const { control } = form;

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={({ name }) =>
        save({ name }, picture).finally(() => setSent(null))
      }
      onSaved={
        plan
          ? undefined
          : ({ id }) =>
              navigation.dispatch(StackActions.replace('Plan', { id }))
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('name')}
        hint={t('form.nameHint')}
      />
      <PictureField
        control={control}
        replaces={Boolean(plan?.image)}
        onPick={setPicture}
      />
      {sent !== null && (
        <Text role="status" tone="glow" figures>
          {sent < 1
            ? t('form.sending', { percent: Math.round(sent * 100) })
            : t('form.preparing')}
        </Text>
      )}
      {plan && (
        <DeleteButton
          label={t('form.delete')}
          question={t('form.deleteQuestion', { name: plan.name })}
          message={t('form.deleteEffect')}
          write={() => remove(plan.id)}
          onDeleted={() => navigation.dispatch(StackActions.popTo('Plans'))}
        />
      )}
    </FormScreen>
  );
}

export function PlanFormScreen({
  route,
}: ScreenProps<'PlanForm'>): ReactElement {
  const { t } = useTranslation('plans');
  const id = route.params?.id;
  const title = t(id ? 'edit' : 'add');
  const record = usePlanToEdit(id);
  return (
    <LoadedForm title={title} record={record}>
      {plan => <PlanForm title={title} plan={plan} />}
    </LoadedForm>
  );
}
