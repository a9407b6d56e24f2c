import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../shared/components';
import { palette, space, TOUCH } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';
import { usePreference } from '../../../store/preferences';
import { LatestMovements } from './LatestMovements';

const SHOWN = 6;

/** It can be folded away, for a desk that onlookers can see. */
export function LiveMovementsPanel(): ReactElement | null {
  const { t } = useTranslation('history');
  const [open, setOpen] = usePreference<boolean>('liveMovementsOpen', true);
  if (!useCan('readHistory')) return null;
  return (
    <View role="region" aria-label={t('live')}>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Text variant="label" tone="faint" style={styles.title}>
          {t('live')}
        </Text>
        <Icon
          name={open ? 'chevron-up' : 'chevron-down'}
          size={20}
          color={palette.textFaint}
        />
      </Touchable>
      {open && (
        <View style={styles.rows}>
          <LatestMovements limit={SHOWN} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
  title: { flex: 1 },
  rows: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
});
