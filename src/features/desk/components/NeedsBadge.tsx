import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CountBadge,
  IconButton,
  RoundButton,
} from '../../../shared/components';
import { useDesk, useNeedCount } from '../../../store/desk';

/** Opens the list over the present screen. Nothing while nobody is needed. */
export function NeedsBadge({
  floating,
}: {
  /** It lies over the map, and not in a header. */
  floating?: boolean;
}): ReactElement | null {
  const { t } = useTranslation('desk');
  const count = useNeedCount();
  if (count === 0) return null;
  const button = {
    icon: 'account-alert',
    label: t('badge', { count }),
    onPress: () => useDesk.setState({ sheetOpen: true }),
  } as const;
  return floating ? (
    <RoundButton {...button} badge={count} />
  ) : (
    <View>
      <IconButton {...button} tone="warn" />
      <CountBadge count={count} />
    </View>
  );
}
