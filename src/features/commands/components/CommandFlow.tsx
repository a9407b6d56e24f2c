import type { ReactElement } from 'react';
import type { CommandFlowState } from '../types';
import { CommandDialog } from './CommandDialog';
import { CommandProgress } from './CommandProgress';

/** The confirmation, and in this place the pending state and the result. */
export function CommandFlow({
  flow,
}: {
  flow: CommandFlowState;
}): ReactElement {
  return (
    <>
      <CommandDialog flow={flow} />
      <CommandProgress flow={flow} />
    </>
  );
}
