import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Barrier } from '../../../../domain/barrier';
import { Icon } from '../../../shared/components';
import { palette, radii } from '../../../shared/constants/theme';
import { stateLook } from '../utils/stateLook';

const STRIPES = [0, 1, 2, 3];
const HALO = 7;

interface Props {
  barrier: Pick<Barrier, 'state' | 'type' | 'lock'>;
  size?: number;
}

export const StateDisc = memo(function Disc({
  barrier,
  size = 40,
}: Props): ReactElement {
  const { icon, color } = stateLook(barrier);
  const offline = barrier.state === 'offline';
  const emergency = barrier.lock === 'emergency';
  const fill = { backgroundColor: offline ? palette.plan : color };
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size },
        fill,
        emergency && styles.halo,
      ]}
    >
      {offline && (
        <View style={styles.stripes}>
          {STRIPES.map(stripe => (
            <View
              key={stripe}
              style={[styles.stripe, emergency && styles.redStripe]}
            />
          ))}
        </View>
      )}
      {/* A view of its own keeps the icon above the stripes in a browser. */}
      <View>
        <Icon
          name={icon}
          size={Math.round(size * 0.55)}
          color={offline ? palette.text : palette.onBright}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: palette.text,
  },
  halo: { boxShadow: `0 0 0 ${HALO}px ${palette.dangerHalo}` },
  stripes: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-around',
    overflow: 'hidden',
    borderRadius: radii.round,
    transform: [{ rotate: '45deg' }],
  },
  stripe: { height: '12.5%', backgroundColor: palette.neutral, opacity: 0.55 },
  redStripe: { backgroundColor: palette.danger, opacity: 1 },
});
