import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { SEVERITIES_WORST_FIRST } from '../../../../domain/alert';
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

/** Keeps the bell and the list fresh, and shows new alerts as notifications of the device. */
export function AlertNotifier(): null {
  const navigation = useNavigation();
  const refresh = useRefreshAlerts();
  const language = useLanguage();
  const siteName = useSiteName();
  const [severities] = useNotifiedSeverities();
  const [sound] = useNotificationSound();

  useAlertBursts(alerts => {
    refresh();
    const wanted = SEVERITIES_WORST_FIRST.filter(severity =>
      severities.includes(severity),
    );
    const [first, ...others] = wanted.flatMap(severity =>
      alerts.filter(
        alert =>
          alert.severity === severity &&
          alert.state === 'active' &&
          !alert.suppressed,
      ),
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
