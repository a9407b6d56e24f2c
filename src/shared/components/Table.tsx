import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { palette, space, TOUCH } from '../constants/theme';
import { useIsWide } from '../hooks/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  key: string;
  title: string;
  flex?: number;
  width?: number;
  right?: boolean;
  /** Left out on a phone. */
  wideOnly?: boolean;
  render: (item: Item) => ReactNode;
}

interface Props<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
  keyOf: (item: Item) => string;
  onPress?: (item: Item) => void;
  /** False inside something else that scrolls: then every row is drawn. */
  scroll?: boolean;
}

export function cellStyle({
  flex = 1,
  width,
  right,
}: Pick<TableColumn<never>, 'flex' | 'width' | 'right'>): StyleProp<ViewStyle> {
  return [width ? { width } : { flex }, right && styles.right];
}

export function Table<Item>({
  label,
  columns,
  items,
  keyOf,
  onPress,
  scroll = true,
}: Props<Item>): ReactElement {
  const wide = useIsWide();
  const shown = columns.filter(column => wide || !column.wideOnly);

  function row(item: Item): ReactElement {
    const cells = shown.map(column => {
      const content = column.render(item);
      return (
        <View key={column.key} role="cell" style={cellStyle(column)}>
          {typeof content === 'object' ? (
            content
          ) : (
            <Text variant="small" figures>
              {content}
            </Text>
          )}
        </View>
      );
    });
    return onPress ? (
      <Touchable
        key={keyOf(item)}
        wash
        role="row"
        onPress={() => onPress(item)}
        style={styles.row}
      >
        {cells}
      </Touchable>
    ) : (
      <View key={keyOf(item)} role="row" style={styles.row}>
        {cells}
      </View>
    );
  }

  return (
    <View role="table" aria-label={label} style={scroll && styles.fill}>
      <View role="row" style={[styles.row, styles.head]}>
        {shown.map(column => (
          <View key={column.key} role="columnheader" style={cellStyle(column)}>
            <Text variant="label" tone="faint">
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {scroll ? (
        <FlatList
          data={items}
          keyExtractor={keyOf}
          initialNumToRender={20}
          renderItem={({ item }) => row(item)}
        />
      ) : (
        items.map(row)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  head: { minHeight: 36 },
  right: { alignItems: 'flex-end' },
});
