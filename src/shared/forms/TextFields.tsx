import { useContext, useState } from 'react';
import type { ReactElement } from 'react';
import { get, useFormState } from 'react-hook-form';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Input } from '../components/Input';
import type { InputProps } from '../components/Input';
import { IconButton } from '../components/RoundButton';
import { FormContext } from './formContext';
import { useField } from './useField';
import type { FieldProps } from './useField';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'error'> & {
    /** An empty field is null. */
    nullable?: boolean;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...rest
}: Props<Values, Output>): ReactElement {
  const { value, onChange, ...field } = useField({
    control,
    name,
    label: rest.label,
  });
  const host = useContext(FormContext);
  return (
    <Input
      onSubmitEditing={rest.multiline ? undefined : host?.submit}
      {...field}
      {...rest}
      value={value ?? ''}
      onChangeText={text => onChange(nullable && text === '' ? null : text)}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      {...props}
      secureTextEntry={!shown}
      right={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          tone="soft"
          label={t(shown ? 'hideText' : 'showText')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

function readNumber(text: string): number | null {
  const typed = text.trim().replace(',', '.').replace('−', '-');
  if (typed === '') return null;
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : NaN;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  decimal,
  signed,
  ...rest
}: Props<Values, Output> & {
  decimal?: boolean;
  signed?: boolean;
}): ReactElement {
  const { value, onChange, ...field } = useField({
    control,
    name,
    label: rest.label,
  });
  const host = useContext(FormContext);
  // "1," and "-" are on their way to a number, and must stay as typed.
  const [typed, setTyped] = useState<{ text: string; stored: unknown } | null>(
    null,
  );
  // The form reports a value that was emptied as its default.
  const initial: unknown = get(useFormState({ control }).defaultValues, name);
  const holds =
    typed &&
    Object.is(typed.stored === undefined ? initial : typed.stored, value);
  const keypad = decimal ? 'decimal-pad' : 'number-pad';
  return (
    <Input
      keyboardType={signed ? 'numbers-and-punctuation' : keypad}
      onSubmitEditing={host?.submit}
      {...field}
      {...rest}
      value={holds ? typed.text : String(value ?? '')}
      onChangeText={text => {
        const stored = readNumber(text) ?? (nullable ? null : undefined);
        setTyped({ text, stored });
        onChange(stored);
      }}
    />
  );
}
