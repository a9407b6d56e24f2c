import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import type { BarrierState } from '../../../../domain/barrier';
import { Text } from '../../../shared/components';
import { useSite } from '../../../store/site';
import { useOpenUnderLock } from '../../commands';
import type { Listed } from '../utils/filters';

const TROUBLE: BarrierState[] = ['emergency_locked', 'fault', 'offline'];

/** A long list hides its few troubled rows, so their number stands above it. */
export function SiteSummary({
  barriers,
}: {
  barriers: readonly Listed[];
}): ReactElement {
  const { t } = useTranslation('map');
  const counts = useSite(
    useShallow(site => {
      const states = barriers.map(({ id }) => site.barriers.get(id)?.state);
      return TROUBLE.map(bad => states.filter(state => state === bad).length);
    }),
  );
  const stillOpen = useOpenUnderLock(barriers.map(({ id }) => id));
  const troubles = TROUBLE.flatMap((state, index) =>
    counts[index] ? t(`summary.${state}`, { count: counts[index] }) : [],
  );
  return (
    <Text variant="small" tone="soft" figures style={styles.summary}>
      {[t('summary.all', { count: barriers.length }), ...troubles].join(' · ')}
      {stillOpen && (
        <Text variant="small" tone="warn" figures>{` · ${stillOpen}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
