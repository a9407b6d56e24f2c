import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { accessQuestion } from '../../../../domain/movement';
import { VEHICLE_CLASSES } from '../../../../domain/vocabulary';
import { useErrorWords } from '../../../shared/api';
import { Button, Notice, Screen, Text } from '../../../shared/components';
import {
  ChoiceField,
  DateTimeField,
  TextField,
  useZodForm,
} from '../../../shared/forms';
import { useBarrierOptions, useSiteName } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useAccessCheck } from '../api/history';
import { AnswerSheet } from '../components/AnswerSheet';
import { useMovementWords } from '../hooks/useMovementWords';

export function AccessCheckScreen({
  route,
}: ScreenProps<'AccessCheck'>): ReactElement {
  const { t } = useTranslation('history');
  const words = useMovementWords();
  const errorWords = useErrorWords();
  const barriers = useBarrierOptions();
  const { control, handleSubmit, setValue } = useZodForm(accessQuestion, {
    barrierId: route.params?.barrierId ?? '',
    method: 'anpr',
    value: '',
    vehicleClass: null,
    at: null,
  });
  const method = useWatch({ control, name: 'method' });
  const seesClass = method === 'anpr' || method === 'vehicle_ai';
  useEffect(() => {
    if (!seesClass) setValue('vehicleClass', null);
  }, [seesClass, setValue]);

  const asking = useAccessCheck();
  const ask = (): void =>
    void handleSubmit(question => asking.mutate(question))();

  return (
    <Screen
      title={t('ask.title')}
      subtitle={t('siteTime', { site: useSiteName() })}
      width="narrow"
      footer={
        <>
          {asking.isError && (
            <Notice tone="danger">{errorWords(asking.error)}</Notice>
          )}
          <Button
            label={t('ask.submit')}
            busy={asking.isPending}
            onPress={ask}
          />
        </>
      }
    >
      <Text tone="soft">{t('ask.intro')}</Text>
      <ChoiceField
        control={control}
        name="method"
        label={t('column.method')}
        look="menu"
        hint={t('ask.noPins')}
        options={accessQuestion.shape.method.options.map(value => ({
          value,
          label: words.method[value],
        }))}
      />
      <TextField
        control={control}
        name="value"
        label={t(`ask.value.${method}`)}
        autoCapitalize={seesClass ? 'characters' : 'none'}
        autoCorrect={false}
        inputMode={method === 'phone' || method === 'sms' ? 'tel' : 'text'}
        onSubmitEditing={ask}
      />
      {seesClass && (
        <ChoiceField
          control={control}
          name="vehicleClass"
          label={t('ask.vehicleClass')}
          look="menu"
          noneLabel={t('ask.noClass')}
          options={VEHICLE_CLASSES.map(value => ({
            value,
            label: words.classOf(value),
          }))}
        />
      )}
      <ChoiceField
        control={control}
        name="barrierId"
        label={t('column.barrier')}
        look="search"
        options={barriers}
      />
      <DateTimeField
        control={control}
        name="at"
        label={t('ask.at')}
        hint={t('ask.atHint')}
        clearable
      />
      {asking.data && (
        <AnswerSheet answer={asking.data} onClose={asking.reset} />
      )}
    </Screen>
  );
}
