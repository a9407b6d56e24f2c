import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Column,
  EmptyState,
  LoadingState,
  Screen,
  SectionLabel,
  StatusCard,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useSiteName } from '../../../shared/hooks';
import { useBarriers, useSite } from '../../../store/site';
import { HandoverCard } from '../components/HandoverCard';
import { NightTally } from '../components/NightTally';
import { SharedHandoverCard } from '../components/SharedHandoverCard';
import { useHandover } from '../hooks/useHandover';
import { handoverCards } from '../utils/handoverCards';

export function HandoverScreen(): ReactElement {
  const { t } = useTranslation('modes');
  const name = useSiteName();
  const loaded = useSite(site => site.loaded);
  const barriers = useBarriers();
  const entries = useHandover(barriers);
  const header = barriers.length > 0 && (
    <Column>
      <SectionLabel>{t('common:wholeSite')}</SectionLabel>
      <StatusCard>
        <NightTally scope={{ target: { site: true }, name, barriers }} />
      </StatusCard>
      {entries.length > 0 && (
        <SectionLabel>
          {t('handover.unusual', { count: entries.length })}
        </SectionLabel>
      )}
    </Column>
  );
  return (
    <Screen
      title={t('handover.title')}
      subtitle={name}
      width="narrow"
      scroll={false}
    >
      <FlatList
        data={handoverCards(entries)}
        keyExtractor={card => card.key}
        renderItem={({ item: card }) =>
          'barrier' in card ? (
            <HandoverCard barrier={card.barrier} items={card.items} />
          ) : (
            <SharedHandoverCard barriers={card.barriers} item={card.item} />
          )
        }
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          loaded ? (
            <EmptyState
              icon="check-circle-outline"
              title={t('handover.empty')}
              message={t('handover.emptyHint')}
            />
          ) : (
            <LoadingState />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.lg },
});
