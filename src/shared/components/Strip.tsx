import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, space, TOUCH } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  danger: { fill: palette.dangerFill, ink: palette.text },
  warn: { fill: palette.warn, ink: palette.onBright },
};

interface Props {
  tone: keyof typeof LOOKS;
  icon: IconName;
  text: string;
  aside?: string;
  onPress?: () => void;
}

/** Runs across the top of the app, for what must not be missed. */
export function Strip({
  tone,
  icon,
  text,
  aside,
  onPress,
}: Props): ReactElement {
  const { fill, ink } = LOOKS[tone];
  const content = (
    <>
      <Icon name={icon} size={18} color={ink} />
      <Row wrap style={styles.line}>
        <Text
          variant="small"
          color={ink}
          // A strip that leads to the whole text may cut it short.
          numberOfLines={onPress ? 2 : undefined}
          style={[styles.words, styles.main]}
        >
          {text}
        </Text>
        {aside ? (
          <Text variant="small" color={ink} figures style={styles.words}>
            {aside}
          </Text>
        ) : null}
      </Row>{' '}
    </>
  );
  return (
    <View role="alert" style={{ backgroundColor: fill }}>
      {onPress ? (
        <Touchable wash onPress={() => onPress()} style={styles.strip}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.strip}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  words: { fontWeight: '700' },
  line: { flex: 1, rowGap: 0 },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
