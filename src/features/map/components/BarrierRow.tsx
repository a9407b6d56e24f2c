import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpenUnderLock } from '../../../../domain/security';
import { Name, Text, Touchable } from '../../../shared/components';
import { palette, space } from '../../../shared/constants/theme';
import { useCallsAt } from '../../../store/desk';
import { useBarrier } from '../../../store/site';
import { StateDisc, stateTone, stateWord, typeWord } from '../../commands';
import { signsOf, spokenName } from '../utils/signs';
import { SignDots } from './SignDots';

export const DISC = 36;
const SMALL_DISC = 24;

/** From the widest: a column for each fact; type and groups under the name; only the state under it. */
export type RowShape = 'columns' | 'twoLines' | 'nameAndState';

interface Props {
  id: string;
  height: number;
  shape: RowShape;
  selected: boolean;
  /** Of groups and controllers, by id. */
  names: ReadonlyMap<string, string>;
  onSelect: (id: string) => void;
}

function Cell({ text, wide }: { text: string; wide?: boolean }): ReactElement {
  return (
    <View
      role="cell"
      style={[wide ? columns.wide : columns.narrow, styles.inert]}
    >
      <Text variant="small" tone="soft" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

export const BarrierRow = memo(function TableRow({
  id,
  height,
  shape,
  selected,
  names,
  onSelect,
}: Props): ReactElement | null {
  const { t } = useTranslation('map');
  const barrier = useBarrier(id);
  const calls = useCallsAt([{ id }]);
  if (!barrier) return null;
  const type = typeWord(t, barrier.type);
  const groups = barrier.groupIds
    .flatMap(groupId => names.get(groupId) ?? [])
    .join(', ');
  const roomy = shape === 'columns';
  const state = (
    <>
      <Text
        variant="small"
        tone={stateTone(barrier)}
        numberOfLines={1}
        style={styles.word}
      >
        {isOpenUnderLock(barrier)
          ? t('commands:stillOpen')
          : stateWord(t, barrier)}
      </Text>
      <SignDots signs={signsOf(barrier, calls)} />
    </>
  );
  return (
    <View
      role="row"
      style={[columns.row, styles.row, { height }, selected && styles.selected]}
    >
      {/* The button lies under the whole row, and speaks for the disc and the name. */}
      <View role="rowheader" style={StyleSheet.absoluteFill}>
        <Touchable
          wash
          aria-label={spokenName(t, barrier, calls)}
          aria-expanded={selected}
          onPress={() => onSelect(id)}
          style={styles.button}
        />
      </View>
      <View aria-hidden style={styles.inert}>
        <StateDisc
          barrier={barrier}
          size={shape === 'nameAndState' ? SMALL_DISC : DISC}
        />
      </View>
      <View aria-hidden style={[columns.name, styles.inert]}>
        <Name variant="strong">{barrier.name}</Name>
        {shape === 'twoLines' && (
          <Text variant="small" tone="soft" numberOfLines={1}>
            {groups ? `${type} · ${groups}` : type}
          </Text>
        )}
        {shape === 'nameAndState' && <View style={styles.state}>{state}</View>}
      </View>
      {shape !== 'nameAndState' && (
        <View
          role="cell"
          style={[
            roomy ? [columns.wide, styles.state] : styles.stacked,
            styles.inert,
          ]}
        >
          {state}
        </View>
      )}
      {roomy && (
        <>
          <Cell text={type} />
          <Cell wide text={groups} />
          <Cell wide text={names.get(barrier.controllerId) ?? ''} />
        </>
      )}
    </View>
  );
});

/** Shared with the table's heading. */
export const columns = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
  },
  name: { flex: 5 },
  wide: { flex: 3 },
  narrow: { flex: 2 },
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: palette.line },
  button: { flex: 1 },
  inert: { pointerEvents: 'none' },
  selected: { backgroundColor: palette.glowWash },
  state: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { alignItems: 'flex-end', gap: 2, maxWidth: '40%' },
  word: { fontWeight: '600', flexShrink: 1 },
});
