import { memo, type ReactElement } from 'react';
import type { Movement } from '../../../../domain/movement';
import { StatusCard, Text, TitleRow } from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import { useMovementWords } from '../hooks/useMovementWords';
import { useToday } from '../hooks/useToday';
import { Outcome, lookOf } from './Outcome';

interface Props {
  movement: Movement;
  onPress?: (id: string) => void;
  hideBarrier?: boolean;
  /** Under a heading that names the day. */
  hideDate?: boolean;
}

function MovementCardView({
  movement,
  onPress,
  hideBarrier,
  hideDate,
}: Props): ReactElement {
  const words = useMovementWords();
  const time = useSiteTime();
  const today = useToday();
  const { at, result } = movement;
  const who = words.whoOf(movement);
  const when =
    hideDate || time.day(at) === today ? time.seconds(at) : time.dateTime(at);
  const where = words.whereOf(movement, hideBarrier);
  const outcome = words.outcomeOf(movement);
  const sequel = words.sequelOf(movement);
  return (
    <StatusCard
      tone={lookOf(result).tone}
      onPress={onPress && (() => onPress(movement.id))}
      accessibilityLabel={[who, when, where, outcome, sequel]
        .filter(Boolean)
        .join(', ')}
    >
      <TitleRow title={who}>
        <Text variant="small" tone="soft" figures>
          {when}
        </Text>
      </TitleRow>
      <Text variant="small" tone="soft">
        {where}
      </Text>
      <Outcome result={result} sequel={sequel}>
        {outcome}
      </Outcome>
    </StatusCard>
  );
}

export const MovementCard = memo(MovementCardView);
