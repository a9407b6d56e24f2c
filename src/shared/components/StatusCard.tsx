import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { palette, radii, space, toneColor } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** Colours the left edge, or with `outlined` the whole border. */
  tone?: Tone;
  outlined?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function StatusCard({
  tone,
  outlined,
  onPress,
  accessibilityLabel,
  style,
  children,
}: Props): ReactElement {
  const edge = tone === 'danger' ? palette.danger : tone && toneColor[tone];
  const look = [
    styles.card,
    tone &&
      (outlined
        ? { borderColor: edge }
        : [styles.edged, { borderLeftColor: edge }]),
    style,
  ];
  return onPress ? (
    <Touchable
      wash
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={look}
    >
      {children}
    </Touchable>
  ) : (
    <View
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={look}
    >
      {children}
    </View>
  );
}

/** A card's first line: its name, and beside it a badge or a time. */
export function TitleRow({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <Row wrap style={styles.titleRow}>
      <Text variant="strong" style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

/** A figure under its label, as one of several in a row. */
export function Fact({
  label,
  value,
}: {
  label: string;
  value: string | number;
}): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="label" tone="faint" center>
        {label}
      </Text>
      <Text variant="strong" figures center>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: 12,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: palette.cardLine,
    backgroundColor: palette.card,
  },
  titleRow: { rowGap: space.xs },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  edged: { borderLeftWidth: 3 },
  fact: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2 },
});
