import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  EntryStatus,
  RollCallEntry,
  Tick,
} from '../../../../domain/rollCall';
import {
  entryRemarks,
  personName,
  ROLL_CALL_WORDS,
} from '../../../../domain/words/rollCalls';
import { useErrorWords } from '../../../shared/api';
import {
  Badge,
  Button,
  Column,
  IconButton,
  IconText,
  Row,
  StatusCard,
  Text,
  type IconName,
} from '../../../shared/components';
import { TOUCH, type Tone } from '../../../shared/constants/theme';
import { useLanguage, useSiteTime } from '../../../shared/hooks';
import type { UnsavedTick } from '../hooks/useTicks';

const LOOKS: Record<EntryStatus, { tone: Tone; icon: IconName }> = {
  missing: { tone: 'warn', icon: 'help' },
  safe: { tone: 'ok', icon: 'check' },
  left: { tone: 'soft', icon: 'exit-run' },
  probably_left: { tone: 'soft', icon: 'clock-outline' },
};

interface Props {
  entry: RollCallEntry;
  unsaved?: UnsavedTick;
  /** Left out once the roll call has ended. */
  onTick?: (status: Tick) => void;
}

export function EntryCard({ entry, unsaved, onTick }: Props): ReactElement {
  const { t } = useTranslation('rollCall');
  const language = useLanguage();
  const time = useSiteTime();
  const errorWords = useErrorWords();
  const { status } = entry;
  const name = personName(entry, language);
  const words = ROLL_CALL_WORDS[language].status;
  const failed = Boolean(unsaved?.error);
  const saving = unsaved !== undefined && !failed;
  const isTicked = entry.tickedAt !== null;
  const isOpen = onTick && !isTicked && status !== 'left';
  const remarks = entryRemarks(entry, language, time.moment);
  const edge = isOpen && !entry.wentBackIn ? undefined : LOOKS[status].tone;

  return (
    <StatusCard tone={failed ? 'danger' : edge} accessibilityLabel={name}>
      <Row wrap>
        <Column gap={2} style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" tone="soft" figures>
            {(onTick && isTicked ? remarks.slice(-1) : remarks).join('\n')}
          </Text>
          {isOpen && status === 'probably_left' && (
            <IconText {...LOOKS[status]}>{words[status]}</IconText>
          )}
        </Column>
        {/* Undo is not where Safe was, so that a double tap does not take the tick back. */}
        <Row gap="xs" style={styles.controls}>
          {onTick && isTicked && (
            <IconButton
              icon="undo"
              label={t('undo', { name })}
              disabled={saving}
              onPress={() => onTick('missing')}
            />
          )}
          {isOpen ? (
            <>
              <IconButton
                icon="exit-run"
                tone="soft"
                label={t('markLeft', { name })}
                disabled={saving}
                onPress={() => onTick('left')}
              />
              <Button
                compact
                kind="outline"
                icon="check"
                label={words.safe}
                accessibilityLabel={t('markSafe', { name })}
                busy={saving}
                onPress={() => onTick('safe')}
              />
            </>
          ) : (
            <Row style={styles.result}>
              <Badge {...LOOKS[status]} label={words[status]} />
            </Row>
          )}
        </Row>
      </Row>
      {failed && (
        <IconText icon="alert-circle" tone="danger">
          {t('notSaved', { why: errorWords(unsaved?.error) })}
        </IconText>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  controls: { marginLeft: 'auto', minHeight: TOUCH, maxWidth: '100%' },
  result: { minWidth: 96, flexShrink: 1, justifyContent: 'center' },
});
