import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PersonOnSite } from '../../../../domain/onSite';
import { phrases } from '../../../../domain/words/phrases';
import {
  personName,
  ROLL_CALL_WORDS,
} from '../../../../domain/words/rollCalls';
import {
  Column,
  Confirmation,
  EmptyState,
  IconButton,
  RecordTable,
  Row,
  SearchInput,
  StatusCard,
  Text,
} from '../../../shared/components';
import { useDebounced, useLanguage, useSiteTime } from '../../../shared/hooks';
import { useMarkLeft, usePeopleOnSite } from '../api/onSite';

export function PeopleOnSite(): ReactElement {
  const { t } = useTranslation('rollCall');
  const language = useLanguage();
  const time = useSiteTime();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const query = usePeopleOnSite(q, useIsFocused());
  const [leaving, setLeaving] = useState<PersonOnSite>();
  const marking = useMutation({
    mutationFn: useMarkLeft(),
    onSuccess: () => setLeaving(undefined),
  });
  const nameOf = (person: PersonOnSite): string => personName(person, language);
  const leftButton = (person: PersonOnSite): ReactElement => (
    <IconButton
      icon="exit-run"
      label={t('markLeft', { name: nameOf(person) })}
      onPress={() => {
        marking.reset();
        setLeaving(person);
      }}
    />
  );

  return (
    <>
      <SearchInput label={t('find')} value={text} onChangeText={setText} />
      <RecordTable
        query={query}
        trail={leftButton}
        columns={[
          { key: 'name', title: t('common:name'), render: nameOf },
          {
            key: 'company',
            title: t('company'),
            render: ({ company }) => company,
          },
          {
            key: 'where',
            title: t('onSite.where'),
            render: ({ barrierName }) => barrierName,
          },
          {
            key: 'when',
            title: t('onSite.when'),
            render: ({ lastSeenAt }) => time.moment(lastSeenAt),
          },
        ]}
        renderCard={person => (
          <StatusCard>
            <Row>
              <Column gap={2} style={styles.words}>
                <Text variant="strong">{nameOf(person)}</Text>
                <Text variant="caption" tone="soft" figures>
                  {phrases(
                    person.company,
                    ROLL_CALL_WORDS[language].lastSeen(
                      person.barrierName,
                      time.moment(person.lastSeenAt),
                    ),
                  )}
                </Text>
              </Column>
              {leftButton(person)}
            </Row>
          </StatusCard>
        )}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t(q ? 'notListed' : 'onSite.nobody')}
            message={t('onSite.nobodyHint')}
          />
        }
      />
      {leaving && (
        <Confirmation
          visible
          icon="exit-run"
          title={t('onSite.leftQuestion', { name: nameOf(leaving) })}
          message={t('onSite.leftEffect')}
          confirmLabel={t('onSite.left')}
          busy={marking.isPending}
          error={marking.error}
          onConfirm={() => marking.mutate(leaving.id)}
          onCancel={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
