import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Controller } from '../../../../domain/controller';
import {
  Button,
  EmptyState,
  IconRow,
  Loaded,
  Screen,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useCan, useSiteName, useSiteTime } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useControllerList } from '../api/controllers';
import { useControllerBarriers } from '../hooks/useControllerBarriers';
import { presenceOf } from '../utils/controllerWords';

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
  const listed = Boolean(query.data?.items.length);
  return (
    <Screen
      title={t('title')}
      subtitle={useSiteName()}
      width="narrow"
      scroll={false}
      footer={add && listed && <Button icon="plus" {...add} />}
    >
      <Loaded query={query}>
        {({ items }) => (
          <FlatList
            data={items}
            style={styles.list}
            contentContainerStyle={styles.rows}
            renderItem={({ item }) => (
              <ControllerRow
                controller={item}
                onPress={() =>
                  navigation.navigate('Controller', { id: item.id })
                }
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="router-wireless"
                title={t('none.title')}
                message={t('none.message')}
                action={add}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -space.sm },
  rows: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm },
});
