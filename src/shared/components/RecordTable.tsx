import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radii, space, TOUCH } from '../constants/theme';
import { Icon } from '../platform/Icon';
import { PagedList, type ListQuery } from './PagedList';
import { cellStyle, type TableColumn } from './Table';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room than this, records are cards. */
const TABLE_FROM = 600;

export interface RecordColumn<Item> extends Omit<
  TableColumn<Item>,
  'wideOnly'
> {
  /** Left out while the table is narrower than this. */
  from?: number;
  /** Makes its title a button. `order` is set while the list is sorted by it. */
  sort?: { order?: 'asc' | 'desc'; onPress: () => void };
}

function ColumnTitle({
  title,
  sort,
}: Pick<RecordColumn<never>, 'title' | 'sort'>): ReactElement {
  const { t } = useTranslation();
  const words = (
    <Text aria-hidden variant="label" tone={sort?.order ? 'glow' : 'faint'}>
      {title}
    </Text>
  );
  if (!sort) return words;
  return (
    <Touchable
      aria-label={t('sortBy', { title })}
      onPress={sort.onPress}
      style={styles.sort}
    >
      {words}
      {sort.order && (
        <Icon
          name={sort.order === 'asc' ? 'arrow-up' : 'arrow-down'}
          size={14}
          color={palette.glow}
        />
      )}
    </Touchable>
  );
}

interface Props<Item> {
  query: ListQuery<Item>;
  /** The first one names the record. */
  columns: readonly RecordColumn<Item>[];
  /** A record on a phone, or beside a panel on a tablet. */
  renderCard: (item: Item) => ReactElement;
  onPress?: (item: Item) => void;
  /** A control of its own before or after a row, such as a checkbox. */
  lead?: (item: Item) => ReactNode;
  trail?: (item: Item) => ReactNode;
  selectedId?: string;
  empty: ReactElement;
}

/** A table where there is room, and cards where there is not. */
export function RecordTable<Item extends { id: string }>({
  query,
  columns,
  renderCard,
  onPress,
  lead,
  trail,
  selectedId,
  empty,
}: Props<Item>): ReactElement {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(window.width);
  const width = measured / window.fontScale;
  const table = width >= TABLE_FROM;
  const shown = columns.filter(({ from = 0 }) => width >= from);

  function row(item: Item): ReactElement {
    const cells = shown.map((column, index) => {
      const content = column.render(item);
      return (
        <View key={column.key} style={[styles.cell, cellStyle(column)]}>
          {typeof content === 'object' ? (
            content
          ) : (
            <Text
              figures
              variant={index === 0 ? 'strong' : 'small'}
              tone={index === 0 ? 'plain' : 'soft'}
            >
              {content}
            </Text>
          )}
        </View>
      );
    });
    const selected = item.id === selectedId;
    return (
      <View style={[styles.line, selected && styles.selected]}>
        {lead && <View style={styles.control}>{lead(item)}</View>}
        {onPress ? (
          <Touchable
            wash
            aria-expanded={selected || undefined}
            onPress={() => onPress(item)}
            style={styles.cells}
          >
            {cells}
          </Touchable>
        ) : (
          <View style={styles.cells}>{cells}</View>
        )}
        {trail && <View style={styles.control}>{trail(item)}</View>}
      </View>
    );
  }

  return (
    <View
      style={styles.fill}
      // A browser measures a covered screen as 0 wide.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setMeasured(layout.width)
      }
    >
      {table && query.items.length > 0 && (
        <View style={styles.line}>
          {lead && <View style={styles.control} />}
          <View style={[styles.cells, styles.head]}>
            {shown.map(column => (
              <View key={column.key} style={[styles.cell, cellStyle(column)]}>
                <ColumnTitle title={column.title} sort={column.sort} />
              </View>
            ))}
          </View>
          {trail && <View style={styles.control} />}
        </View>
      )}
      <PagedList
        query={query}
        dense={table}
        renderItem={table ? row : renderCard}
        empty={empty}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  selected: { backgroundColor: palette.glowWash },
  cells: {
    flex: 1,
    minHeight: TOUCH + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radii.sm,
  },
  head: { minHeight: 36, paddingVertical: 0 },
  sort: {
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  cell: { alignItems: 'flex-start' },
  control: { width: TOUCH },
});
