import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  groupKey,
  SEVERITIES_WORST_FIRST,
  type Alert,
} from '../../../../domain/alert';
import {
  ALERT_WORDS,
  alertDetail,
  alertTitle,
} from '../../../../domain/words/alerts';
import { useLanguage, useSiteName } from '../../../shared/hooks';
import { pushGateway } from '../../../shared/platform/pushGateway';
import { useRefreshAlerts } from '../api/alerts';
import {
  useNotificationSound,
  useNotifiedSeverities,
} from '../hooks/notificationChoices';
import { useAlertBursts } from '../hooks/useAlertBursts';
import { namedForController } from '../utils/namedForController';

/** Keeps the bell and the list fresh, and shows new alerts as notifications of the device. */
export function AlertNotifier(): null {
  const navigation = useNavigation();
  const refresh = useRefreshAlerts();
  const language = useLanguage();
  const siteName = useSiteName();
  const [severities] = useNotifiedSeverities();
  const [sound] = useNotificationSound();
  // An alert is sent again whenever its facts change, and must ring only once.
  const rung = useRef(new Set<string>()).current;

  useAlertBursts(alerts => {
    refresh();
    const wanted = SEVERITIES_WORST_FIRST.filter(severity =>
      severities.includes(severity),
    );
    const news = new Map<string, Alert>();
    for (const alert of alerts) {
      if (alert.state !== 'active') rung.delete(alert.id);
      else if (!alert.suppressed && !rung.has(alert.id)) {
        rung.add(alert.id);
        news.set(groupKey(alert), namedForController(alert));
      }
    }
    const [first, ...others] = wanted.flatMap(severity =>
      [...news.values()].filter(alert => alert.severity === severity),
    );
    if (!first) return;
    const more =
      others.length > 0 ? `\n${ALERT_WORDS[language].more(others.length)}` : '';
    void pushGateway.show({
      id: first.id,
      title: `${alertTitle(first, language)} · ${siteName}`,
      body: alertDetail(first, language) + more,
      sound,
    });
  });

  useEffect(
    () => pushGateway.onMessage(() => navigation.navigate('Alerts')),
    [navigation],
  );
  // What one site showed must not outlast its session.
  useEffect(
    () => () => void pushGateway.unregister().catch(() => undefined),
    [],
  );
  return null;
}
