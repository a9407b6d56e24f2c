import { type ComponentProps, type ReactElement, useState } from 'react';
import { Confirmation } from '../components/Confirmation';
import { useIsCovered } from '../hooks/layout';
import { LeaveQuestion } from './LeaveQuestion';
import { useUnloadQuestion } from './unloadQuestion';

type Props = Omit<ComponentProps<typeof Confirmation>, 'visible'> & {
  unsaved: boolean;
};

/** A question with fields, which asks before it drops what was typed. */
export function FormDialog({
  unsaved,
  onCancel,
  ...props
}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const mustAsk = !useIsCovered() && unsaved;
  useUnloadQuestion(unsaved);
  return (
    <>
      <Confirmation
        {...props}
        visible
        onCancel={mustAsk ? () => setAsking(true) : onCancel}
      />
      <LeaveQuestion
        guard={{ asking, leave: onCancel, stay: () => setAsking(false) }}
      />
    </>
  );
}
