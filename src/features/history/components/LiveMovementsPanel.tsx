import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../shared/components';
import { palette, radii, space, TOUCH } from '../../../shared/constants/theme';
import { useCan } from '../../../shared/hooks';
import { usePreference } from '../../../store/preferences';
import { LatestMovements } from './LatestMovements';

const SHOWN = 4;

/** It lies over the map, so it can be folded away. */
export function LiveMovementsPanel(): ReactElement | null {
  const { t } = useTranslation('history');
  const [open, setOpen] = usePreference<boolean>('liveMovementsOpen', true);
  if (!useCan('readHistory')) return null;
  return (
    <View role="region" aria-label={t('live')} style={styles.panel}>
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
        <ScrollView style={styles.scroller} contentContainerStyle={styles.rows}>
          <LatestMovements limit={SHOWN} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: 340,
    flexShrink: 1,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.sheet,
    overflow: 'hidden',
  },
  head: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 12,
  },
  title: { flex: 1 },
  scroller: { flexGrow: 0, flexShrink: 1 },
  rows: { gap: space.sm, paddingHorizontal: 12, paddingBottom: 12 },
});
