import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { space, toneColor, typeScale } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { Icon } from '../platform/Icon';
import type { IconName } from '../platform/Icon';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  color?: string;
  center?: boolean;
  /** Digits of equal width, for times and counts that change in place. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'plain',
  color,
  center,
  figures,
  style,
  children,
  ...rest
}: TextProps): ReactElement {
  return (
    <PaperText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.text,
        typeScale[variant],
        { color: color ?? toneColor[tone] },
        center && styles.center,
        figures && styles.figures,
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}

interface IconTextProps {
  icon: IconName;
  tone?: Tone;
  children: ReactNode;
}

export function IconText({
  icon,
  tone = 'soft',
  children,
}: IconTextProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={toneColor[tone]} />
      </View>
      <Text variant="small" tone={tone} style={styles.words}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone's defaults, so that a browser wraps and overflows just where a phone would.
  text: { minWidth: 0, maxWidth: '100%', flexShrink: 0 },
  center: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
  line: { flexDirection: 'row', gap: space.xs + 2, flexShrink: 1 },
  icon: { height: typeScale.small.lineHeight, justifyContent: 'center' },
  words: { flexShrink: 1 },
});
