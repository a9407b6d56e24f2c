import type { PushGateway } from './types';

const supported = 'Notification' in window;
const handlers = new Set<(id: string) => void>();
const shown = new Set<Notification>();

/** Shows alerts through the browser while the console is open. */
export const pushGateway: PushGateway = {
  async register() {
    if (!supported) {
      return 'unsupported';
    }
    return (await Notification.requestPermission()) === 'granted'
      ? 'granted'
      : 'denied';
  },
  async permission() {
    if (!supported) {
      return 'unsupported';
    }
    return Notification.permission === 'default'
      ? 'undecided'
      : Notification.permission;
  },
  async show({ id, title, body, sound }) {
    try {
      const notification = new Notification(title, {
        body,
        tag: id,
        silent: !sound,
      });
      shown.add(notification);
      notification.onclose = notification.onerror = () =>
        shown.delete(notification);
      notification.onclick = () => {
        window.focus();
        notification.close();
        handlers.forEach(handler => handler(id));
      };
    } catch {
      // Browsers on phones show notifications only from a service worker.
    }
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async unregister() {
    shown.forEach(notification => notification.close());
  },
};
