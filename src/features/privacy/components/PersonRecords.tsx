import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  personalRecordKind,
  type PersonPreview,
  type PersonQuery,
} from '../../../../domain/privacy';
import {
  IconRow,
  Loaded,
  Notice,
  StatusCard,
  Text,
  Toggle,
} from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import { usePersonPreview } from '../api/privacy';
import { HoldingRow } from './HoldingRow';
import { PersonActions } from './PersonActions';
import { UnsureNotes } from './UnsureNotes';

const switched = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter(each => each !== id) : [...ids, id];

export function PersonRecords({
  search,
  onErased,
}: {
  search: PersonQuery;
  onErased: () => void;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const time = useSiteTime();
  const [except, setExcept] = useState<string[]>([]);
  const [confirmedNotes, setConfirmedNotes] = useState<string[]>([]);
  const [also, setAlso] = useState<string[]>([]);
  const [keepBlocks, setKeepBlocks] = useState(false);
  const query = { ...search, except, also, keepBlocks, confirmedNotes };
  const preview = usePersonPreview(query);
  const date = (instant: string | null): string | null =>
    instant && time.calendarDate(time.day(instant));

  function show(held: PersonPreview): ReactElement {
    const { permissions, movements, notes, unsureNotes } = held;
    const exact = permissions.filter(each => !each.similar);
    const similar = permissions.filter(each => each.similar);
    const kinds = personalRecordKind.options.filter(kind => held.records[kind]);
    if (
      permissions.length +
        movements +
        notes +
        unsureNotes.length +
        kinds.length ===
      0
    )
      return <Notice>{t('nothingHeld', { value: search.value })}</Notice>;
    const heading = t('heldAbout', { value: search.value });
    return (
      <StatusCard tone="glow" accessibilityLabel={heading}>
        <Text variant="heading">{heading}</Text>
        {exact.length > 1 && (
          <Text variant="small" tone="soft">
            {t('several')}
          </Text>
        )}
        {exact.map(holding => (
          <HoldingRow
            key={holding.id}
            holding={holding}
            included={!except.includes(holding.id)}
            onSwitch={() => setExcept(switched(except, holding.id))}
          />
        ))}
        {similar.length > 0 && (
          <Text variant="small" tone="soft">
            {t('similar')}
          </Text>
        )}
        {similar.map(holding => (
          <HoldingRow
            key={holding.id}
            holding={holding}
            included={also.includes(holding.id)}
            onSwitch={() => setAlso(switched(also, holding.id))}
          />
        ))}
        <IconRow
          icon="history"
          title={t('records.movements', { count: held.movements })}
          detail={
            held.firstMovementAt &&
            [
              ...new Set([
                date(held.firstMovementAt),
                date(held.lastMovementAt),
              ]),
            ].join(' – ')
          }
        />
        {held.activity > 0 && (
          <IconRow
            icon="pencil-outline"
            title={t('records.activity', { count: held.activity })}
          />
        )}
        {held.notes > 0 && (
          <IconRow
            icon="note-text-outline"
            title={t('notes', { count: held.notes })}
            detail={t('notesHint')}
          />
        )}
        {kinds.map(kind => (
          <IconRow
            key={kind}
            icon="folder-outline"
            title={t(`records.${kind}`, { count: held.records[kind] })}
          />
        ))}
        {kinds.includes('blocks') && (
          <IconRow
            icon="cancel"
            title={t('keepBlocks')}
            detail={t('keepBlocksHint')}
            right={
              <Toggle
                label={t('keepBlocks')}
                value={keepBlocks}
                onRequest={setKeepBlocks}
              />
            }
          />
        )}
        <UnsureNotes
          notes={unsureNotes}
          confirmed={confirmedNotes}
          onChange={setConfirmedNotes}
        />
        <PersonActions
          query={query}
          held={held}
          outdated={preview.isFetching}
          onErased={onErased}
        />
      </StatusCard>
    );
  }

  return <Loaded query={preview}>{show}</Loaded>;
}
