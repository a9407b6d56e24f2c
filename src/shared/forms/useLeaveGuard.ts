import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useUnloadQuestion } from './unloadQuestion';

interface LeaveGuard {
  /** The user tried to leave with unsaved changes. */
  asking: boolean;
  leave: () => void;
  stay: () => void;
  /** Lets the next navigation pass. */
  allow: () => void;
}

export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const allowed = useRef(false);

  useUnloadQuestion(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    asking: held !== null,
    leave: () => {
      setHeld(null);
      if (held) navigation.dispatch(held);
    },
    stay: () => setHeld(null),
    allow: () => {
      allowed.current = true;
    },
  };
}
