import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Movement } from '../../../../domain/movement';
import { methodWord } from '../../../../domain/words/movements';
import { Text, Touchable } from '../../../shared/components';
import { palette, space, TOUCH } from '../../../shared/constants/theme';
import { useSiteTime } from '../../../shared/hooks';
import { useMovementWords } from '../hooks/useMovementWords';
import { Outcome } from './Outcome';

const COLUMNS = [
  'time',
  'barrier',
  'direction',
  'method',
  'who',
  'reason',
] as const;

/** For the eye only: a screen reader hears each row as one sentence. */
export function MovementTableHead(): ReactElement {
  const { t } = useTranslation('history');
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      {COLUMNS.map(column => (
        <Text key={column} variant="label" tone="faint" style={styles[column]}>
          {t(`column.${column}`)}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  movement: Movement;
  onPress: (id: string) => void;
}

function MovementRowView({ movement, onPress }: Props): ReactElement {
  const words = useMovementWords();
  const when = useSiteTime().seconds(movement.at);
  const direction =
    movement.direction === 'none' ? '' : words.direction[movement.direction];
  const method = methodWord(words, movement);
  const who = words.whoOf(movement);
  const outcome = words.outcomeOf(movement);
  const sequel = words.sequelOf(movement);
  return (
    <Touchable
      wash
      aria-label={[who, when, words.whereOf(movement), outcome, sequel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(movement.id)}
      style={styles.row}
    >
      <Text variant="small" tone="soft" figures style={styles.time}>
        {when}
      </Text>
      <Text variant="small" style={styles.barrier}>
        {movement.barrierName}
      </Text>
      <Text variant="small" tone="soft" style={styles.direction}>
        {direction}
      </Text>
      <Text variant="small" tone="soft" style={styles.method}>
        {method}
      </Text>
      <Text variant="small" style={[styles.who, styles.bold]}>
        {who}
      </Text>
      <View style={styles.reason}>
        <Outcome result={movement.result} sequel={sequel}>
          {outcome}
        </Outcome>
      </View>
    </Touchable>
  );
}

export const MovementRow = memo(MovementRowView);

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.line,
  },
  head: { minHeight: 32 },
  bold: { fontWeight: '600' },
  time: { flex: 2, minWidth: 64 },
  barrier: { flex: 6 },
  direction: { flex: 2.4, minWidth: 76 },
  method: { flex: 3.4, minWidth: 84 },
  who: { flex: 6.5 },
  reason: { flex: 7.5 },
});
