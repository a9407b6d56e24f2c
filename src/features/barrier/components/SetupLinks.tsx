import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { phrases } from '../../../../domain/words/phrases';
import { IconRow, SectionLabel } from '../../../shared/components';
import { useCan, useControllers, useSiteTime } from '../../../shared/hooks';
import { useScheduleSource } from '../../modes';

export function SetupLinks({ barrier }: { barrier: Barrier }): ReactElement {
  const { t } = useTranslation('barrier');
  const navigation = useNavigation();
  const administers = useCan('administer');
  const { moment } = useSiteTime();
  const controller = useControllers().find(
    ({ id }) => id === barrier.controllerId,
  );
  const { scheduleMode, scheduleChangesAt } = barrier.intent;
  const source = useScheduleSource(barrier);
  const until = scheduleChangesAt && { time: moment(scheduleChangesAt) };
  return (
    <>
      <SectionLabel>{t('setup.title')}</SectionLabel>
      <IconRow
        icon="calendar-clock"
        title={t(`schedule.${scheduleMode}`)}
        detail={phrases(source, until && t('modes:until', until))}
      />
      {barrier.escapeRoute && (
        <IconRow
          icon="exit-run"
          title={t('setup.escapeRoute')}
          detail={t('setup.escapeRouteDetail')}
        />
      )}
      {controller && (
        <IconRow
          icon="router-wireless"
          title={controller.name}
          detail={t('setup.channel', { channel: barrier.channel })}
          onPress={() =>
            navigation.navigate('Controller', { id: controller.id })
          }
        />
      )}
      {administers && (
        <IconRow
          icon="pencil-outline"
          title={t('setup.edit')}
          onPress={() => navigation.navigate('BarrierForm', { id: barrier.id })}
        />
      )}
    </>
  );
}
