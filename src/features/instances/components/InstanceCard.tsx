import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  Icon,
  IconButton,
  IconDisc,
  IconText,
  StatusCard,
  Text,
  Touchable,
} from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import type { Instance } from '../../../shared/types/instance';
import {
  INSTANCE_ICONS,
  shortAddress,
} from '../../../shared/utils/instanceLook';
import { useReachability } from '../api/useReachability';

const LOOKS = {
  checking: { tone: 'faint', icon: 'timer-sand' },
  reachable: { tone: 'ok', icon: 'check-circle' },
  foreign: { tone: 'warn', icon: 'help-network-outline' },
  unreachable: { tone: 'warn', icon: 'lan-disconnect' },
} as const;

interface Props {
  instance: Instance;
  onOpen: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function InstanceCard({
  instance,
  onOpen,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation('instances');
  const reachability = useReachability(instance.baseUrl);
  const { tone, icon } = LOOKS[reachability];

  return (
    <Swipeable
      renderRightActions={(_progress, _drag, row) => (
        <SwipeActions row={row} onEdit={onEdit} onDelete={onDelete} />
      )}
      childrenContainerStyle={styles.cover}
    >
      <StatusCard tone={tone} style={styles.card}>
        <Pressable
          role="button"
          onPress={onOpen}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          <IconDisc icon={INSTANCE_ICONS[instance.kind]} size={48} />
          <View style={styles.words}>
            <Text variant="heading" numberOfLines={2}>
              {instance.name}
            </Text>
            <Text variant="small" tone="soft">
              {t(`kind.${instance.kind}`)} · {shortAddress(instance)}
            </Text>
            <IconText icon={icon} tone={tone}>
              {t(`reach.${reachability}`)}
            </IconText>
          </View>
        </Pressable>
        <IconButton
          icon="pencil-outline"
          tone="soft"
          label={t('editOf', { label: instance.name })}
          onPress={onEdit}
        />
      </StatusCard>
    </Swipeable>
  );
}

/** Keyboards and screen readers reach the same through the pencil and the form. */
function SwipeActions({
  row,
  onEdit,
  onDelete,
}: { row: SwipeableMethods } & Pick<
  Props,
  'onEdit' | 'onDelete'
>): ReactElement {
  const { t } = useTranslation();
  const actions = [
    {
      label: t('edit'),
      icon: 'pencil-outline',
      fill: palette.indigo,
      run: onEdit,
    },
    {
      label: t('delete'),
      icon: 'delete-outline',
      fill: palette.dangerFill,
      run: onDelete,
    },
  ] as const;
  return (
    <View aria-hidden style={styles.actions}>
      {actions.map(({ label, icon, fill, run }) => (
        <Touchable
          key={label}
          tabIndex={-1}
          style={[styles.action, { backgroundColor: fill }]}
          onPress={() => {
            row.close();
            run();
          }}
        >
          <Icon name={icon} size={22} color={palette.text} />
          <Text variant="caption">{label}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: palette.ground },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: space.xs,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    cursor: 'pointer',
  },
  pressed: { opacity: 0.65 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
  actions: { flexDirection: 'row', gap: space.xs, paddingLeft: space.xs },
  action: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radii.md,
  },
});
