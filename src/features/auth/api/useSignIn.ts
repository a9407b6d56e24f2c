import { useCallback, useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { SECOND } from '../../../../domain/time';
import { codeCheck, signInInput, signInRefusal } from '../../../../domain/user';
import type {
  CodeEnrolment,
  SignedIn,
  SignInInput,
} from '../../../../domain/user';
import {
  ApiError,
  checkHealth,
  createClient,
  hasCode,
} from '../../../shared/api';
import { showServerProblems, useZodForm } from '../../../shared/forms';
import { readLogin } from '../../../shared/services/savedLogins';
import type { Instance } from '../../../shared/types/instance';
import { resumeSession, startSession } from '../../../store/session';

interface SignIn {
  form: UseFormReturn<z.input<typeof signInInput>, unknown, SignInInput>;
  /** A saved login is being tried. */
  resuming: boolean;
  /** There is a saved login, but the instance did not answer. */
  resume: (() => void) | undefined;
  needsCode: boolean;
  enrolment: CodeEnrolment | undefined;
  failure: unknown;
  submit: () => void;
}

const RETRY_MS = 3 * SECOND;

/** No network, a portal in the way or a backend that is starting. */
function mayPass(failure: unknown): boolean {
  return (
    failure instanceof ApiError &&
    (failure.status === 0 ||
      failure.status >= 500 ||
      failure.code === 'unexpected_answer')
  );
}

export function useSignIn(instance: Instance): SignIn {
  const form = useZodForm(signInInput, { email: '', password: '', code: null });

  const [saved, setSaved] = useState<'trying' | 'unanswered' | 'none'>(
    'trying',
  );
  const [needsCode, setNeedsCode] = useState(false);
  const [enrolment, setEnrolment] = useState<CodeEnrolment>();
  const [failure, setFailure] = useState<unknown>(null);
  const leaving = useRef<AbortSignal>(undefined);
  const { setValue, getValues } = form;

  const reach = useCallback(async (): Promise<void> => {
    const signal = leaving.current;
    try {
      const login = await readLogin(instance);
      if (login && !getValues('email')) setValue('email', login.lastUserEmail);
      // Whoever has begun to type a password wants their own account.
      if (login?.token && !getValues('password'))
        return await resumeSession(instance, signal);
      setSaved('none');
      // Says at once that the site is out of reach, before a password is typed for nothing.
      await checkHealth(instance.baseUrl, signal);
      setFailure((was: unknown) => (mayPass(was) ? null : was));
    } catch (error) {
      if (signal?.aborted) return;
      setFailure(error);
      setSaved(was =>
        was !== 'none' && !hasCode(error, 'unauthorized')
          ? 'unanswered'
          : 'none',
      );
    }
  }, [instance, getValues, setValue]);

  useEffect(() => {
    const left = new AbortController();
    leaving.current = left.signal;
    void reach();
    return () => left.abort();
  }, [reach]);

  useEffect(() => {
    if (!mayPass(failure)) return undefined;
    const timer = setTimeout(() => void reach(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [failure, reach]);

  async function signIn(values: SignInInput): Promise<void> {
    const signal = leaving.current;
    const badCode =
      needsCode && codeCheck.safeParse({ code: values.code ?? '' }).error;
    if (badCode)
      return form.setError('code', { message: badCode.issues[0]?.message });
    setFailure(null);
    try {
      const { token } = await createClient({
        baseUrl: instance.baseUrl,
        signal,
      }).post<SignedIn>('/auth/login', values);
      await startSession(instance, token, signal);
    } catch (error) {
      if (
        error instanceof ApiError &&
        ['code_required', 'enrolment_required'].includes(error.code)
      ) {
        setNeedsCode(true);
        setEnrolment(signInRefusal.parse(error.body).enrolment);
      } else if (!showServerProblems(form, error)) {
        setFailure(error);
      }
    }
  }

  // The code belongs to the account that it was asked for.
  const email = form.watch('email');
  useEffect(() => {
    setNeedsCode(false);
    setEnrolment(undefined);
    setValue('code', null);
  }, [email, setValue]);

  return {
    form,
    needsCode,
    enrolment,
    failure,
    resuming: saved === 'trying',
    resume:
      saved === 'unanswered'
        ? () => {
            setFailure(null);
            setSaved('trying');
            void reach();
          }
        : undefined,
    submit: () => {
      if (!form.formState.isSubmitting) void form.handleSubmit(signIn)();
    },
  };
}
