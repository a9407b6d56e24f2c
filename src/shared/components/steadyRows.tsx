import { memo, type ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';

type Render<Item> = (item: Item, index: number) => ReactElement;

interface RowProps<Item> {
  render: Render<Item>;
  item: Item;
  index: number;
}

function Row<Item>({ render, item, index }: RowProps<Item>): ReactElement {
  return render(item, index);
}

const SteadyRow = memo(Row) as typeof Row;

/** A `FlatList`'s `renderItem`. Without it, a browser renders every row again for each batch that the list adds. */
export function steadyRows<Item>(render: Render<Item>): ListRenderItem<Item> {
  return ({ item, index }) => (
    <SteadyRow render={render} item={item} index={index} />
  );
}
