import type { MqttSettings } from './mqttSettings';

type Requests = NonNullable<MqttSettings['refresh']>;

/**
 * What makes a device publish its state. A Tasmota board is known by its presence topic. With
 * no payload, its TelePeriod publishes the inputs and its Power the relay, and neither changes anything.
 */
export function refreshRequests(
  { refresh, presence }: MqttSettings,
  relayTopics: readonly string[],
): Requests {
  if (refresh) return refresh;
  if (!presence || !/(^|\/)tele\/(.+\/)?LWT$/.test(presence.topic)) return [];
  const commands = presence.topic
    .replace(/(^|\/)tele\//, '$1cmnd/')
    .replace(/LWT$/, '');
  const relays = relayTopics.filter(
    topic => topic.startsWith(commands) && /\/power\d*$/i.test(topic),
  );
  return [`${commands}TelePeriod`, ...relays].map(topic => ({
    topic,
    payload: '',
  }));
}
