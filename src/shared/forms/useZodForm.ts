import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import type {
  DefaultValues,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** Plain words for the checks to which a schema gives no sentence of its own. */
function wordsFor(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    const limit = Number(
      issue.code === 'too_big' ? issue.maximum : issue.minimum,
    );
    const of =
      issue.origin === 'string' || issue.origin === 'array'
        ? issue.origin
        : 'number';
    return t(`invalid.${issue.code}.${of}`, { limit });
  }
  if (issue.input === undefined || issue.input === null || issue.input === '')
    return t('invalid.missing');
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return t('invalid.number');
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return t('invalid.wholeNumber');
  return t('invalid.other');
}

/** By a form's `control`: the defaults of its latest render, which the form itself reads only once. */
export const latestDefaults = new WeakMap<object, unknown>();

export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => wordsFor(issue, t) }),
  });
  useLayoutEffect(() => void latestDefaults.set(form.control, defaultValues));
  return form;
}
