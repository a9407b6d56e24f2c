import { useMemo } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SearchChoiceInput } from './ChoiceInputs';
import { useField } from './useField';
import type { FieldProps } from './useField';

export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...words
}: FieldProps<Values, Output>): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  const zone = value as string;
  // The saved zone leads, also where this device knows it by another name.
  const options = useMemo(
    () =>
      [...new Set([zone, 'UTC', ...Intl.supportedValuesOf('timeZone')])].map(
        each => ({ value: each, label: each.replace(/_/g, ' ') }),
      ),
    [zone],
  );
  return (
    <SearchChoiceInput
      {...words}
      options={options}
      value={zone}
      onChange={onChange}
      error={error}
    />
  );
}
