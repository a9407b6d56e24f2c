import { useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';
import type {
  Control,
  FieldValues,
  Path,
  PathValue,
  RefCallBack,
} from 'react-hook-form';
import { useProblemWords } from '../api/words';
import { FormContext } from './formContext';
import type { ShownField } from './formContext';
import { problemsIn } from './problems';

export interface FieldTarget<
  Values extends FieldValues,
  Output,
  Name extends Path<Values> = Path<Values>,
> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

export interface FieldProps<
  Values extends FieldValues,
  Output,
> extends FieldTarget<Values, Output> {
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  onBlur: () => void;
  ref: RefCallBack;
  /** In the user's language. For a list, the first of its items' errors. */
  error: string | undefined;
}

export function useField<
  Values extends FieldValues,
  Output,
  Name extends Path<Values>,
>({
  control,
  name,
  label,
  options,
}: FieldTarget<Values, Output, Name> & ShownField): Field<
  PathValue<Values, Name>
> {
  const { field, fieldState } = useController({ control, name });
  const problemWords = useProblemWords();
  const shownFields = useContext(FormContext)?.shownFields;
  useEffect(() => {
    shownFields?.set(name, { label, options });
    return () => void shownFields?.delete(name);
  }, [shownFields, name, label, options]);

  const [problem] = problemsIn(fieldState.error);
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    ref: field.ref,
    error: problem && problemWords(problem.message),
  };
}
