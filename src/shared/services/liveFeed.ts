import type { Cancel } from '../../../domain/clock';
import type { LiveMessage, LiveMessageOf } from '../../../domain/liveMessages';

const listeners = new Set<(message: LiveMessage) => void>();

export function onLiveMessage<Type extends LiveMessage['type']>(
  type: Type,
  handle: (message: LiveMessageOf<Type>) => void,
): Cancel {
  const listener = (message: LiveMessage): void => {
    if (message.type === type) handle(message as LiveMessageOf<Type>);
  };
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function publishLiveMessage(message: LiveMessage): void {
  listeners.forEach(listener => listener(message));
}
