import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../shared/components';
import { palette, radii } from '../../../shared/constants/theme';
import { SIGN_ICONS, WARNING_SIGNS, type Sign } from '../utils/signs';

export function SignDots({ signs }: { signs: readonly Sign[] }): ReactElement {
  return (
    <View style={styles.dots}>
      {signs.map(sign => (
        <View
          key={sign}
          style={[styles.dot, WARNING_SIGNS.includes(sign) && styles.warning]}
        >
          <Icon
            name={SIGN_ICONS[sign]}
            size={13}
            color={
              WARNING_SIGNS.includes(sign) ? palette.onBright : palette.glow
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row' },
  dot: {
    width: 20,
    height: 20,
    marginRight: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.glowLine,
    backgroundColor: palette.sheet,
  },
  warning: { borderColor: palette.sheet, backgroundColor: palette.warn },
});
