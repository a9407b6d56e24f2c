import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RollCallEntry, Tick } from '../../../../domain/rollCall';
import { rollCallTitle } from '../../../../domain/words/rollCalls';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  Loaded,
  Notice,
  PagedList,
  Screen,
  SectionLabel,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useSaveRollCall } from '../api/rollCalls';
import { AddPersonDialog } from '../components/AddPersonDialog';
import { EntryCard } from '../components/EntryCard';
import { EntryFilters } from '../components/EntryFilters';
import { RollCallHead, UnsavedTicks } from '../components/RollCallHead';
import { useRollCallInView } from '../components/RollCallStrip';
import { useLiveRollCall } from '../hooks/useLiveRollCall';
import { useRollCallView } from '../hooks/useRollCallView';
import { useTicks } from '../hooks/useTicks';

export function RollCallScreen({
  route: { params },
}: ScreenProps<'RollCall'>): ReactElement {
  const { id } = params;
  useFocusEffect(
    useCallback(() => {
      useRollCallInView.setState({ id });
      // Another roll call's screen may have got the focus first.
      return () =>
        useRollCallInView.setState(inView =>
          inView.id === id ? { id: null } : inView,
        );
    }, [id]),
  );
  // A drill's ticks must not carry over when the strip leads on to a real roll call.
  return <RollCallList key={id} id={id} />;
}

function RollCallList({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('rollCall');
  const language = useLanguage();
  const time = useSiteTime();
  const errorWords = useErrorWords();
  const { query, listed, take } = useLiveRollCall(id);
  const ticks = useTicks(id, take);
  const view = useRollCallView(listed);
  const saving = useSaveRollCall(id);
  const [adding, setAdding] = useState(false);
  const { data } = query;
  const isRunning = data?.endedAt === null;
  const add = { label: t('addPerson'), onPress: () => setAdding(true) };

  function card(entry: RollCallEntry, index: number): ReactElement {
    const tick = (status: Tick): void => {
      view.hold();
      ticks.tick(entry, status);
    };
    return (
      <Column>
        {entry.company !== view.shown[index - 1]?.company && (
          <SectionLabel>{entry.company ?? t('noCompany')}</SectionLabel>
        )}
        <EntryCard
          entry={entry}
          unsaved={ticks.unsavedOf(entry)}
          onTick={isRunning ? tick : undefined}
        />
      </Column>
    );
  }

  function whenEmpty(): ReactElement {
    const { text, status } = view.filter;
    if (text.trim() === '' && listed.length > 0)
      return status === 'missing' ? (
        <EmptyState icon="check-all" tone="ok" title={t('nobodyMissing')} />
      ) : (
        <EmptyState icon="account-outline" tone="soft" title={t('nobody')} />
      );
    return (
      <EmptyState
        icon="account-search-outline"
        title={t(listed.length > 0 ? 'notListed' : 'nobodyListed')}
        action={isRunning ? add : undefined}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      title={rollCallTitle(data?.drill ?? false, language)}
      subtitle={
        data &&
        t('startedBy', {
          time: time.moment(data.startedAt),
          by: data.startedBy,
        })
      }
      actions={
        data && (
          <>
            {isRunning && <IconButton icon="account-plus-outline" {...add} />}
            <IconButton
              icon="file-pdf-box"
              label={t('savePdf')}
              disabled={saving.isPending}
              onPress={saving.mutate}
            />
          </>
        )
      }
    >
      {saving.error && (
        <Notice tone="danger">{errorWords(saving.error)}</Notice>
      )}
      <Loaded query={query}>
        {rollCall => (
          <PagedList
            query={{ ...query, items: view.shown }}
            header={
              <Column>
                <RollCallHead rollCall={rollCall} listed={listed} />
                <EntryFilters listed={listed} view={view} />
              </Column>
            }
            renderItem={card}
            empty={whenEmpty()}
          />
        )}
      </Loaded>
      {isRunning && (
        <Column style={styles.foot}>
          <UnsavedTicks listed={listed} ticks={ticks} />
          {view.settled > 0 && (
            <Button
              compact
              kind="quiet"
              icon="playlist-check"
              label={t('hideTicked', { number: view.settled })}
              onPress={() => view.change({})}
            />
          )}
        </Column>
      )}
      {adding && (
        <AddPersonDialog
          rollCallId={id}
          filter={view.filter}
          onAdded={take}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { paddingBottom: space.sm } });
