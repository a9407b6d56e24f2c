import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { pushGateway } from '../../../shared/platform/pushGateway';

type Permission = Awaited<ReturnType<typeof pushGateway.permission>>;

/** Undefined until it is known. A gateway that fails counts as unsupported. */
export function useNotificationPermission(): {
  permission: Permission | undefined;
  ask: () => void;
} {
  const [permission, setPermission] = useState<Permission>();
  const learn = (answer: Promise<Permission>): void =>
    void answer.then(setPermission, () => setPermission('unsupported'));

  useEffect(() => {
    learn(pushGateway.permission());
    // The user may come back from the system's settings.
    const subscription = AppState.addEventListener('change', () =>
      learn(pushGateway.permission()),
    );
    return () => subscription.remove();
  }, []);

  return { permission, ask: () => learn(pushGateway.register()) };
}
