import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonPreview, PersonQuery } from '../../../../domain/privacy';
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
import { PersonActions } from './PersonActions';
import { UnsureNotes } from './UnsureNotes';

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
  const query = { ...search, except, confirmedNotes };
  const preview = usePersonPreview(query);
  const date = (instant: string | null): string | null =>
    instant && time.calendarDate(time.day(instant));

  function show(held: PersonPreview): ReactElement {
    const { permissions, movements, notes, unsureNotes } = held;
    if (permissions.length + movements + notes + unsureNotes.length === 0)
      return <Notice>{t('nothingHeld', { value: search.value })}</Notice>;
    const heading = t('heldAbout', { value: search.value });
    return (
      <StatusCard tone="glow" accessibilityLabel={heading}>
        <Text variant="heading">{heading}</Text>
        {held.permissions.length > 1 && (
          <Text variant="small" tone="soft">
            {t('several')}
          </Text>
        )}
        {held.permissions.map(
          ({ id, holderName, credentials, status, validFrom }) => (
            <IconRow
              key={id}
              icon="card-account-details-outline"
              title={holderName}
              detail={[
                t(`permission.${status ?? 'deleted'}`, {
                  date: date(validFrom),
                }),
                ...credentials,
              ].join(' · ')}
              right={
                <Toggle
                  label={t('include', { name: holderName })}
                  value={!except.includes(id)}
                  onRequest={on =>
                    setExcept(
                      on ? except.filter(each => each !== id) : [...except, id],
                    )
                  }
                />
              }
            />
          ),
        )}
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
