import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, space, toneColor } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'glow',
  size = 40,
}: DiscProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={toneColor[tone]}
      />
    </View>
  );
}

interface Props {
  icon: IconName;
  title: string;
  detail?: string | null;
  tone?: Tone;
  detailTone?: Tone;
  onPress?: () => void;
  /** A control of its own beside the row, in place of the chevron. */
  right?: ReactNode;
}

export function IconRow({
  icon,
  title,
  detail,
  tone,
  detailTone = 'soft',
  onPress,
  right,
}: Props): ReactElement {
  const content = (
    <>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <Row wrap style={styles.row}>
      {onPress ? (
        <Touchable
          wash
          onPress={() => onPress()}
          style={[styles.main, styles.pressable]}
        >
          {content}
          {right === undefined && (
            <Icon name="chevron-right" size={20} color={palette.textFaint} />
          )}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.glowWash,
  },
  // A control that would squeeze the words goes below them.
  row: { justifyContent: 'flex-end', rowGap: 0 },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: space.xs,
  },
  pressable: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radii.md,
  },
  words: { flex: 1 },
});
