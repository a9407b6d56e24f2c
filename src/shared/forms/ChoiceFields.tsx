import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../components/Chip';
import { ChoiceDialog } from '../components/ChoiceDialog';
import { FieldFrame } from '../components/FieldFrame';
import { Row } from '../components/Layout';
import { Segments } from '../components/Segments';
import { Text } from '../components/Text';
import { Toggle } from '../components/Toggle';
import type { Option } from '../types/option';
import { MenuInput, SearchChoiceInput } from './ChoiceInputs';
import { useField } from './useField';
import type { FieldProps } from './useField';

/** More options than this are searched for, and more chosen ones are only counted. */
const MOST_CHIPS = 16;

interface ChoiceProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly Option<unknown>[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  look = 'segments',
  noneLabel,
}: ChoiceProps<Values, Output> & {
  look?: 'segments' | 'menu' | 'search';
  noneLabel?: string;
}): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, ...field } = useField({
    control,
    name,
    label,
    options,
  });
  // The schema's words for an empty choice are meant for programs.
  const error = field.error && value === '' ? t('invalid.choice') : field.error;
  const choice = {
    label,
    options: noneLabel
      ? [{ value: null, label: noneLabel }, ...options]
      : options,
    value: (value as unknown) ?? null,
    onChange,
  };
  if (look === 'menu')
    return <MenuInput {...choice} hint={hint} error={error} />;
  if (look === 'search')
    return <SearchChoiceInput {...choice} hint={hint} error={error} />;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Segments {...choice} />
    </FieldFrame>
  );
}

export function MultiChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({
    control,
    name,
    label,
    options,
  });
  const [searching, setSearching] = useState(false);
  const chosen = (value as unknown[] | undefined) ?? [];
  const many = options.length > MOST_CHIPS;
  const chips = many
    ? options
        .filter(option => chosen.includes(option.value))
        .slice(0, MOST_CHIPS)
    : options;

  function toggle(picked: unknown): void {
    onChange(
      chosen.includes(picked)
        ? chosen.filter(each => each !== picked)
        : [...chosen, picked],
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role="group" aria-label={label} style={styles.chips}>
        {chips.map(option => {
          const selected = chosen.includes(option.value);
          return (
            <Chip
              checkbox
              key={String(option.value)}
              label={option.label}
              selected={selected}
              icon={selected ? 'check' : 'plus'}
              onPress={() => toggle(option.value)}
            />
          );
        })}
        {many && (
          <Chip
            icon="magnify"
            label={t('chooseMany', { count: chosen.length })}
            onPress={() => setSearching(true)}
          />
        )}
        {options.length === 0 && (
          <Text tone="faint">{t('nothingToChoose')}</Text>
        )}
      </Row>
      {searching && (
        <ChoiceDialog
          multiple
          visible
          title={label}
          options={options}
          selected={chosen}
          onPick={toggle}
          onClose={() => setSearching(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, error } = useField({ control, name, label });
  return (
    <Row gap="md">
      <View style={styles.words}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="small" tone="faint">
            {hint}
          </Text>
        ) : null}
        {error ? (
          <Text role="alert" variant="small" tone="danger">
            {error}
          </Text>
        ) : null}
      </View>
      <Toggle label={label} value={Boolean(value)} onRequest={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each chip already has a margin for the thumb.
  chips: { rowGap: 0 },
  words: { flex: 1 },
});
