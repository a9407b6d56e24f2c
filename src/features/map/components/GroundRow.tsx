import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';
import { StateDisc } from '../../commands';
import type { GroundOption } from '../hooks/useGroundChoice';
import { useWorstState, type WorstState } from '../hooks/useWorstState';
import type { Sign } from '../utils/signs';
import { SignDots } from './SignDots';

export function WorstDisc({
  state,
  size,
}: {
  state: WorstState;
  size: number;
}): ReactElement {
  const signs: Sign[] = [];
  if (state.denied) signs.push('denied');
  if (state.waiting) signs.push('waiting');
  return (
    <Row gap={0}>
      <SignDots signs={signs} />
      <StateDisc
        barrier={{ state: state.worst, type: 'barrier', lock: 'none' }}
        size={size}
      />
    </Row>
  );
}

interface Props {
  option: GroundOption;
  chosen: boolean;
  /** The search or a filter finds nothing there. */
  disabled: boolean;
  onPress: () => void;
}

export function GroundRow({
  option: { plan, barriers, found },
  chosen,
  disabled,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const state = useWorstState(barriers);
  const name = plan?.name ?? t('map');
  const count = barriers.length;
  const amount = disabled
    ? t('map:noMatch.title')
    : t('map:summary.all', { count: found });
  const detail = [
    amount,
    !plan && count > 0 && t('onNoPlan', { count }),
    count > 0 && state.words,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      wash
      role="radio"
      aria-checked={chosen}
      aria-label={`${name}, ${detail}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, chosen && styles.chosen]}
    >
      <Icon
        name={plan ? 'floor-plan' : 'earth'}
        size={24}
        color={chosen ? palette.glow : palette.textFaint}
      />
      <View style={styles.words}>
        <Text variant="strong" tone={disabled ? 'faint' : 'plain'}>
          {name}
        </Text>
        <Text variant="small" tone={state.usual ? 'soft' : 'warn'} figures>
          {detail}
        </Text>
      </View>
      {count > 0 && <WorstDisc state={state} size={32} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.sm,
    paddingHorizontal: 12,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.cardLine,
  },
  chosen: { borderColor: palette.glow, backgroundColor: palette.glowFill },
  words: { flex: 1 },
});
