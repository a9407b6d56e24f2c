import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, SectionLabel } from '../../../shared/components';

const FIRST = 5;
const MORE = 50;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  children: (item: Item, index: number) => ReactElement;
}

/** One of several lists on a page, any of which can have thousands of rows. */
export function FoldedList<Item>({
  title,
  items,
  children,
}: Props<Item>): ReactElement | null {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(FIRST);
  if (items.length === 0) return null;
  return (
    <Column>
      <SectionLabel>{title}</SectionLabel>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          compact
          kind="outline"
          label={t('showMore', { count: Math.min(MORE, items.length - shown) })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Column>
  );
}
