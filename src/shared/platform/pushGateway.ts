import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushGateway, PushMessage } from './types';

const handlers = new Set<(id: string) => void>();

function handle({ type, detail }: Event): void {
  const id = detail.notification?.id;
  if (type === EventType.PRESS && id) {
    handlers.forEach(handler => handler(id));
  }
}

notifee.onForegroundEvent(handle);
notifee.onBackgroundEvent(async event => handle(event));

/** On Android, notifee reads a title and a body as HTML. */
function literal(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function display({ id, title, body, sound }: PushMessage): Promise<void> {
  // Android fixes a channel's sound when it is made, so quiet alerts have their own.
  const channelId = await notifee.createChannel({
    id: sound ? 'alerts' : 'quiet-alerts',
    name: sound
      ? t('alerts:channel.loud', 'Alerts')
      : t('alerts:channel.quiet', 'Quiet alerts'),
    importance: AndroidImportance.HIGH,
    ...(sound && { sound: 'default' }),
  });
  await notifee.displayNotification({
    id,
    title: literal(title),
    body: literal(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
    ios: sound ? { sound: 'default' } : {},
  });
}

/** Shows alerts on this device while the app runs. No push service is involved. */
export const pushGateway: PushGateway = {
  async register() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
      ? 'granted'
      : 'denied';
  },
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    // Android reports "denied" before it has ever asked, so asking stays on offer.
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
      ? 'granted'
      : 'undecided';
  },
  show: message => display(message).catch(() => undefined),
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  unregister: () => notifee.cancelAllNotifications(),
};
