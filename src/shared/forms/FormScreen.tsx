import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorWords, useProblemWords } from '../api/words';
import { Button } from '../components/Button';
import { Confirmation } from '../components/Confirmation';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { IconText } from '../components/Text';
import { absorbSecondPress } from '../platform/secondPress';
import { FormContext } from './formContext';
import type { FormHost, ShownField } from './formContext';
import { LeaveQuestion } from './LeaveQuestion';
import { problemsIn, showServerProblems } from './problems';
import { TheirChangesNotice } from './TheirChangesNotice';
import { useLeaveGuard } from './useLeaveGuard';
import { useTheirChanges } from './useTheirChanges';

interface Question {
  title: string;
  confirmLabel: string;
  children: ReactNode;
}

interface Props<Values extends FieldValues, Output, Result> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<Result> | Result;
  /** By default the screen is left. */
  onSaved?: (result: Result) => void;
  /** For values that would do lasting harm: asked before they are saved. */
  question?: (values: Output) => Question | null;
  saveLabel?: string;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output, Result>({
  title,
  subtitle,
  form,
  onSave,
  onSaved,
  question,
  saveLabel,
  children,
}: Props<Values, Output, Result>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorWords = useErrorWords();
  const problemWords = useProblemWords();
  const { errors, isDirty, isSubmitting } = useFormState({
    control: form.control,
  });
  const guard = useLeaveGuard(isDirty);
  const [failure, setFailure] = useState<unknown>(null);
  const [shownFields] = useState(() => new Map<string, ShownField>());
  const theirChanges = useTheirChanges(form);
  const [asked, setAsked] = useState<Question | null>(null);
  const saving = useRef(false);

  async function save(values: Output): Promise<void> {
    try {
      const result = await onSave(values);
      guard.allow();
      absorbSecondPress();
      if (onSaved) onSaved(result);
      else if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      if (theirChanges.takeFrom(error)) return;
      if (!showServerProblems(form, error)) setFailure(error);
    }
  }

  function submit(confirmed = false): void {
    // Enter in a field reaches this even while the button is busy.
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    theirChanges.clear();
    void form
      .handleSubmit(async values => {
        const open = confirmed ? null : question?.(values);
        setAsked(open ?? null);
        if (!open) await save(values);
      })()
      .finally(() => {
        saving.current = false;
      });
  }

  const host: FormHost = {
    shownFields,
    submit: () => submit(),
    allowLeaving: guard.allow,
  };
  const problems = problemsIn(errors);
  const homeless = problems.find(
    ({ path }) =>
      ![...shownFields.keys()].some(name => `${path}.`.startsWith(`${name}.`)),
  );

  return (
    <FormContext value={host}>
      <Screen
        title={title}
        subtitle={subtitle}
        width="narrow"
        footer={
          <>
            {failure ? (
              <Notice tone="danger">{errorWords(failure)}</Notice>
            ) : null}
            {theirChanges.changes && (
              <TheirChangesNotice
                changes={theirChanges.changes}
                shownFields={shownFields}
              />
            )}
            {problems.length > 0 && (
              <IconText icon="alert-circle" tone="danger">
                {homeless ? problemWords(homeless.message) : t('checkFields')}
              </IconText>
            )}
            <Button
              label={saveLabel ?? t('save')}
              busy={isSubmitting}
              onPress={submit}
            />
          </>
        }
      >
        {children}
      </Screen>
      {asked && (
        <Confirmation
          danger
          visible
          {...asked}
          onConfirm={() => submit(true)}
          onCancel={() => setAsked(null)}
        />
      )}
      <LeaveQuestion guard={guard} />
    </FormContext>
  );
}
