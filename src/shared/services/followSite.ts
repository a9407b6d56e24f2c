import { AppState } from 'react-native';
import type { Cancel } from '../../../domain/clock';
import type { LiveMessage } from '../../../domain/liveMessages';
import { applyMessages, clearSite, useSite } from '../../store/site';
import type { Session } from '../api/session';
import { onBackOnline } from '../platform/network';
import { publishLiveMessage } from './liveFeed';
import { openLiveLink } from './liveLink';

/** Keeps the site store and the session's queries in step with the live link, until cancelled. */
export function followSite(
  { instance, queryClient }: Session,
  token: string,
  onUnauthorized: () => void,
): Cancel {
  function onMessages(messages: LiveMessage[]): void {
    const wasDown = useSite.getState().link === 'down';
    applyMessages(messages);
    for (const message of messages) {
      if (message.type === 'changed') {
        void queryClient.invalidateQueries({ queryKey: [message.subject] });
      } else if (message.type === 'snapshot' && wasDown) {
        void queryClient.invalidateQueries();
      }
      publishLiveMessage(message);
    }
  }

  const link = openLiveLink({
    baseUrl: instance.baseUrl,
    token,
    onMessages,
    onUnauthorized,
    onDown: heardAt =>
      useSite.setState(({ clockOffset }) => ({
        link: 'down',
        lastUpdate: heardAt === null ? null : heardAt + clockOffset,
      })),
  });
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') link.wake();
  });
  const stopWatchingNetwork = onBackOnline(link.wake);

  return () => {
    foreground.remove();
    stopWatchingNetwork();
    link.stop();
    clearSite();
  };
}
