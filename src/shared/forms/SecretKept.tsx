import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { Confirmation } from '../components/Confirmation';
import { useLeaveGuard } from './useLeaveGuard';

interface Props {
  word: (key: 'kept' | 'leaveQuestion' | 'leaveEffect' | 'leave') => string;
  /** It has been saved in another way, so leaving needs no question. */
  safe?: boolean;
  onKept: () => void;
}

/** The way on from a secret that is shown only once. Leaving by any other way asks first. */
export function SecretKept({ word, safe, onKept }: Props): ReactElement {
  const guard = useLeaveGuard(!safe);
  return (
    <>
      <Button
        label={word('kept')}
        onPress={() => {
          guard.allow();
          onKept();
        }}
      />
      <Confirmation
        danger
        visible={guard.asking}
        title={word('leaveQuestion')}
        message={word('leaveEffect')}
        confirmLabel={word('leave')}
        onConfirm={guard.leave}
        onCancel={guard.stay}
      />
    </>
  );
}
