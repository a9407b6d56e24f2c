import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

const ROWS_AT_ONCE = 30;

/** A site can have a thousand members, so rows come a screenful at a time. */
export function Rows<Item>({
  items,
  renderRow,
  first = ROWS_AT_ONCE,
}: {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** How many rows show before more are asked for. */
  first?: number;
}): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <Button
          kind="quiet"
          label={t('showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + ROWS_AT_ONCE)}
        />
      )}
    </>
  );
}
