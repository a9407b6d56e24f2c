import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Text } from '../../../shared/components';
import { palette, radii, stateColor } from '../../../shared/constants/theme';
import { useCallsAt } from '../../../store/desk';
import { useSite } from '../../../store/site';
import { StateDisc } from '../../commands';
import { clusterState, type ClusterState } from '../utils/clusterState';
import type { Mark } from '../utils/marks';
import type { Sign } from '../utils/signs';
import { MarkFace } from './MarkFace';

interface Props {
  mark: Mark;
  onPress?: (mark: Mark) => void;
}

/** Most changes among the members alter only the spoken count, and leave this as it is. */
const ClusterRing = memo(function Ring({
  total,
  worst,
  emergency,
}: { total: number } & Pick<
  ClusterState,
  'worst' | 'emergency'
>): ReactElement {
  return (
    <>
      <View
        style={[
          styles.ring,
          { borderColor: stateColor[worst] },
          emergency && styles.halo,
        ]}
      >
        <Text variant={total > 99 ? 'caption' : 'strong'} figures>
          {total}
        </Text>
      </View>
      {worst !== 'closed' && (
        <View style={styles.worst}>
          <StateDisc
            barrier={{ state: worst, type: 'barrier', lock: 'none' }}
            size={22}
          />
        </View>
      )}
    </>
  );
});

/** Several barriers as one mark, in the colour and with the icon of the worst state among them. */
export const ClusterPin = memo(function Cluster({
  mark,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const { worst, count, emergency, waiting, stillOpen } = useSite(
    useShallow(({ barriers }) =>
      clusterState(mark.members.map(({ id }) => barriers.get(id))),
    ),
  );
  const { denied, forced } = useCallsAt(mark.members);
  const total = mark.members.length;
  const state = t(`common:barrierState.${worst}`);
  const signs: Sign[] = [];
  if (stillOpen > 0) signs.push('still_open');
  if (forced) signs.push('forced');
  if (denied) signs.push('denied');
  if (waiting) signs.push('waiting');
  const context = stillOpen > 0 ? 'stillOpen' : undefined;
  return (
    <MarkFace
      spoken={t('cluster', { total, some: count, state, stillOpen, context })}
      signs={signs}
      onPress={onPress && (() => onPress(mark))}
    >
      <ClusterRing total={total} worst={worst} emergency={emergency} />
    </MarkFace>
  );
});

const styles = StyleSheet.create({
  ring: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 4,
    backgroundColor: palette.sheet,
  },
  halo: { boxShadow: `0 0 0 6px ${palette.dangerHalo}` },
  worst: { position: 'absolute', right: -4, bottom: -4 },
});
