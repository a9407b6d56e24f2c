import { useContext, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { hasCode } from '../api/errors';
import { NewerRecordContext } from './formContext';
import { merge } from './merge';
import type { TheirChange } from './merge';
import { latestDefaults } from './useZodForm';

interface TheirChanges {
  /** Null until a save has met another user's. */
  changes: TheirChange[] | null;
  /** Merges the newer record that a refused save brought. False for any other error. */
  takeFrom: (error: unknown) => boolean;
  clear: () => void;
}

export function useTheirChanges<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): TheirChanges {
  const loaded = useContext(NewerRecordContext);
  const [changes, setChanges] = useState<TheirChange[] | null>(null);

  // By now the screen has turned the newer record into form values.
  const mergeNewer = useEffectEvent(() => {
    const theirs = latestDefaults.get(form.control) as Values;
    const merged = merge({
      opened: form.formState.defaultValues as Values,
      mine: form.getValues(),
      theirs,
    });
    setChanges(merged.changes);
    form.reset(theirs);
    form.reset(merged.values, { keepDefaultValues: true });
  });
  const newer = loaded?.newer;
  useEffect(() => {
    if (newer) mergeNewer();
  }, [newer]);

  return {
    changes,
    takeFrom(error) {
      if (!loaded || !hasCode(error, 'edited_meanwhile')) return false;
      loaded.setNewer(error.body.current);
      return true;
    },
    clear: () => setChanges(null),
  };
}
