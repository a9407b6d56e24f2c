import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Controller } from '../../../../domain/controller';
import {
  EmptyState,
  IconRow,
  IconText,
  ListScreen,
  RecordTable,
  Text,
} from '../../../shared/components';
import {
  useCan,
  useIsWide,
  useOpenRecord,
  useSiteTime,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { OfflineOffer } from '../../outage';
import { useControllerList } from '../api/controllers';
import { useControllerBarriers } from '../hooks/useControllerBarriers';
import { presenceOf } from '../utils/controllerWords';
import { ControllerDetail } from './ControllerScreen';

function ControllerRow({
  controller,
  onPress,
}: {
  controller: Controller;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('devices');
  const { moment } = useSiteTime();
  const count = useControllerBarriers(controller.id).length;
  const detail = [
    presenceOf(t, controller, moment),
    t('barrierCount', { count }),
    controller.model,
  ];
  return (
    <IconRow
      icon={controller.online ? 'router-wireless' : 'router-wireless-off'}
      tone={controller.online ? 'ok' : 'warn'}
      title={controller.name}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

function BarrierCount({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('devices');
  const count = useControllerBarriers(id).length;
  return (
    <Text variant="small" tone="soft">
      {t('barrierCount', { count })}
    </Text>
  );
}

export function ControllersScreen({
  navigation,
}: ScreenProps<'Controllers'>): ReactElement {
  const { t } = useTranslation('devices');
  const administers = useCan('administer');
  const query = useControllerList();
  const add = administers
    ? {
        label: t('controller.add'),
        onPress: () => navigation.navigate('ControllerForm'),
      }
    : undefined;
  const open = useOpenRecord();
  const wide = useIsWide();
  const { moment } = useSiteTime();
  const show = ({ id }: Controller): void =>
    wide ? open.show(id) : navigation.navigate('Controller', { id });
  return (
    <ListScreen
      title={t('title')}
      add={add}
      open={open}
      renderDetail={id => <ControllerDetail id={id} />}
    >
      <OfflineOffer />
      <RecordTable
        query={{ ...query, items: query.data?.items ?? [] }}
        selectedId={open.id}
        onPress={show}
        columns={[
          {
            key: 'name',
            title: t('name'),
            flex: 2,
            render: ({ name }) => name,
          },
          {
            key: 'link',
            title: t('controller.link'),
            flex: 2,
            render: controller => (
              <IconText
                icon={controller.online ? 'lan-connect' : 'lan-disconnect'}
                tone={controller.online ? 'ok' : 'warn'}
              >
                {presenceOf(t, controller, moment)}
              </IconText>
            ),
          },
          {
            key: 'barriers',
            title: t('barriers'),
            render: ({ id }) => <BarrierCount id={id} />,
          },
          {
            key: 'model',
            title: t('controller.model'),
            flex: 2,
            from: 760,
            render: ({ model }) => model,
          },
          {
            key: 'firmware',
            title: t('controller.firmware'),
            from: 960,
            render: ({ firmware }) => firmware,
          },
        ]}
        renderCard={controller => (
          <ControllerRow
            controller={controller}
            onPress={() => show(controller)}
          />
        )}
        empty={
          <EmptyState
            icon="router-wireless"
            title={t('none.title')}
            message={t('none.message')}
          />
        }
      />
    </ListScreen>
  );
}
