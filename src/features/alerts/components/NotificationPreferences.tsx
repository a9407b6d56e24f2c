import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SEVERITIES_WORST_FIRST } from '../../../../domain/alert';
import { ALERT_WORDS } from '../../../../domain/words/alerts';
import {
  Button,
  Column,
  IconRow,
  Notice,
  SectionLabel,
  Toggle,
} from '../../../shared/components';
import { useCan, useLanguage } from '../../../shared/hooks';
import { pushGateway } from '../../../shared/platform/pushGateway';
import {
  useNotificationSound,
  useNotifiedSeverities,
} from '../hooks/notificationChoices';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { SEVERITY_LOOK } from '../utils/severityLook';

export function NotificationPreferences(): ReactElement | null {
  const { t } = useTranslation('alerts');
  const words = ALERT_WORDS[useLanguage()];
  const [severities, setSeverities] = useNotifiedSeverities();
  const [sound, setSound] = useNotificationSound();
  const { permission, ask } = useNotificationPermission();
  if (!useCan('handleAlerts')) return null;

  const showTest = (): void =>
    void pushGateway.show({
      id: 'test',
      title: words.title.test,
      body: t('notifications.testBody'),
      sound,
    });
  return (
    <Column gap="xs">
      <SectionLabel>{t('notifications.title')}</SectionLabel>
      {permission && (
        <Notice
          action={
            permission === 'undecided'
              ? { label: t('notifications.allow'), onPress: ask }
              : undefined
          }
        >
          {t(`notifications.${permission}`)}
        </Notice>
      )}
      {SEVERITIES_WORST_FIRST.map(severity => (
        <IconRow
          key={severity}
          {...SEVERITY_LOOK[severity]}
          title={words.severity[severity]}
          detail={t(`examples.${severity}`)}
          right={
            <Toggle
              label={words.severity[severity]}
              value={severities.includes(severity)}
              onRequest={on =>
                setSeverities(
                  on
                    ? [...severities, severity]
                    : severities.filter(each => each !== severity),
                )
              }
            />
          }
        />
      ))}
      <IconRow
        icon="volume-high"
        title={t('notifications.sound')}
        right={
          <Toggle
            label={t('notifications.sound')}
            value={sound}
            onRequest={setSound}
          />
        }
      />
      {permission === 'granted' && (
        <Button
          kind="outline"
          icon="bell-ring-outline"
          label={t('notifications.test')}
          onPress={showTest}
        />
      )}
    </Column>
  );
}
