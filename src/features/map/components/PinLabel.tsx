import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Name, Text } from '../../../shared/components';
import { palette, radii } from '../../../shared/constants/theme';
import { LABEL, linesOf, PIN, type LabelSpot } from '../utils/labels';

interface Props {
  name: string;
  warning?: string;
  spot: LabelSpot;
}

/** A pin's name. Its parent must be centred on the pin. */
export function PinLabel({ name, warning, spot }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.anchor, sides[spot.side]]}>
      <View style={styles.label}>
        {linesOf(name, spot).map((line, index) => (
          <Name
            key={index}
            variant="caption"
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {line}
          </Name>
        ))}
        {warning !== undefined && (
          <Text
            variant="caption"
            tone="warn"
            maxFontSizeMultiplier={1}
            style={styles.name}
          >
            {warning}
          </Text>
        )}
      </View>
    </View>
  );
}

const away = PIN / 2;
const sides = StyleSheet.create({
  below: { top: '50%', transform: [{ translateY: away }] },
  above: { bottom: '50%', transform: [{ translateY: -away }] },
  right: {
    left: '50%',
    alignItems: 'flex-start',
    transform: [{ translateX: away }],
  },
  left: {
    right: '50%',
    alignItems: 'flex-end',
    transform: [{ translateX: -away }],
  },
});

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: LABEL.widest,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    maxWidth: LABEL.widest,
    alignItems: 'center',
    paddingHorizontal: LABEL.padding,
    paddingVertical: 1,
    borderRadius: radii.sm,
    backgroundColor: palette.sheet,
  },
  name: { fontWeight: '600', textAlign: 'center' },
});
