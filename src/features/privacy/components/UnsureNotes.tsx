import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, Text, Toggle } from '../../../shared/components';

interface Props {
  notes: readonly string[];
  confirmed: readonly string[];
  onChange: (confirmed: string[]) => void;
}

/** Only a reader can tell whether a surname alone means this person. */
export function UnsureNotes({
  notes,
  confirmed,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation('privacy');
  if (notes.length === 0) return null;
  return (
    <>
      <Text variant="small" tone="soft">
        {t('unsureNotes')}
      </Text>
      {notes.map(note => (
        <IconRow
          key={note}
          icon="note-search-outline"
          title={note}
          right={
            <Toggle
              label={t('include', { name: note })}
              value={confirmed.includes(note)}
              onRequest={on =>
                onChange(
                  on
                    ? [...confirmed, note]
                    : confirmed.filter(each => each !== note),
                )
              }
            />
          }
        />
      ))}
    </>
  );
}
