import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Column,
  DockingSheet,
  IconRow,
  SectionLabel,
} from '../../../shared/components';
import { displayName } from '../../../../domain/user';
import { useSession, useSiteName } from '../../../shared/hooks';
import { useActiveAlertCount } from '../../alerts';
import { StartRollCall } from '../../rollCall';
import { useRootStack } from '../hooks/useRootStack';
import { goTo, MENU } from '../utils/entries';

export function MenuSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('menu');
  const navigation = useNavigation();
  const { user } = useSession();
  const siteName = useSiteName();
  const activeAlerts = useActiveAlertCount();
  const available = useRootStack()?.routeNames ?? [];

  return (
    <DockingSheet
      modal
      visible
      side="left"
      heightShare={0.92}
      title={siteName}
      subtitle={displayName(user)}
      badge={<Badge tone="glow" label={t(`role.${user.role}`)} />}
      onClose={onClose}
    >
      <StartRollCall compact kind="outline" onOpen={onClose} />
      {Object.entries(MENU).map(([section, entries]) => (
        <Column key={section} gap={2}>
          <SectionLabel>{t(`section.${section}`)}</SectionLabel>
          {entries
            .filter(({ route }) => available.includes(route))
            .map(({ route, tab, icon }) => (
              <IconRow
                key={tab ?? route}
                icon={icon}
                title={t(`${tab ?? route}.title`)}
                {...(route === 'Alerts' && activeAlerts > 0
                  ? {
                      tone: 'warn',
                      detail: t('activeAlerts', { count: activeAlerts }),
                    }
                  : { detail: t(`${tab ?? route}.detail`) })}
                right={null}
                onPress={() => {
                  onClose();
                  navigation.dispatch(
                    goTo(
                      route,
                      route === 'Permissions'
                        ? { tab, openId: undefined }
                        : undefined,
                    ),
                  );
                }}
              />
            ))}
        </Column>
      ))}
    </DockingSheet>
  );
}
