import type { ReactElement } from 'react';
import { EMERGENCY_WORDS } from '../../../../domain/words/emergencies';
import { Notice } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';

/** Warns of a lock that the backend enforces but could not store. */
export function Unrecorded({
  lock,
}: {
  lock: { recorded: boolean } | null | undefined;
}): ReactElement | null {
  const words = EMERGENCY_WORDS[useLanguage()];
  return lock?.recorded === false ? (
    <Notice tone="warn">{words.unrecorded}</Notice>
  ) : null;
}
