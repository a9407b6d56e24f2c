import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Icon, SearchInput, Text, Touchable } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { usePlans } from '../../../shared/hooks';
import { filtered, type Listed } from '../utils/filters';

interface Props {
  planId: string;
  barriers: readonly Listed[];
  selectedId: string | undefined;
  onPress: (barrier: Listed) => void;
}

/** Every barrier, with the plan that it is on. Rows keep their order, so that none moves under the pointer. */
export function PlacingList({
  planId,
  barriers,
  selectedId,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const plans = usePlans();
  const [query, setQuery] = useState('');
  const whereIs = ({ place }: Listed): string => {
    if (place?.planId === planId) return t('placing.here');
    const name = plans.find(({ id }) => id === place?.planId)?.name;
    return name ? t('placing.elsewhere', { name }) : t('placing.nowhere');
  };

  return (
    <View style={styles.list}>
      <SearchInput
        label={t('map:find')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={filtered(barriers, { query })}
        extraData={selectedId}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="soft" center>
            {t(query ? 'map:noMatch.title' : 'devices:noBarriers')}
          </Text>
        }
        renderItem={({ item }) => {
          const here = item.place?.planId === planId;
          return (
            <Touchable
              wash
              aria-label={`${item.name}: ${whereIs(item)}`}
              onPress={() => onPress(item)}
              style={[styles.row, item.id === selectedId && styles.selected]}
            >
              <Icon
                name={here ? 'map-marker-check' : 'map-marker-plus-outline'}
                size={22}
                color={here ? palette.glow : palette.textFaint}
              />
              <View style={styles.words}>
                <Text variant="strong">{item.name}</Text>
                <Text variant="small" tone={item.place ? 'soft' : 'warn'}>
                  {whereIs(item)}
                </Text>
              </View>
            </Touchable>
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.sm },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.md,
  },
  selected: { backgroundColor: palette.glowFill },
  words: { flex: 1 },
});
