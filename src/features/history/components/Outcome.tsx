import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MovementResult } from '../../../../domain/vocabulary';
import { type IconName, IconText, Text } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';

export const RESULT_LOOKS: Record<
  MovementResult,
  { icon: IconName; tone: Tone }
> = {
  granted: { icon: 'check-circle', tone: 'ok' },
  denied: { icon: 'close-circle', tone: 'danger' },
};

/** An opening that nobody asked for has no result. */
export function lookOf(result: MovementResult | null): {
  icon: IconName;
  tone: Tone;
} {
  return result ? RESULT_LOOKS[result] : { icon: 'alert', tone: 'danger' };
}

export function Outcome({
  result,
  sequel,
  children,
}: {
  result: MovementResult | null;
  sequel: string;
  children: string;
}): ReactElement {
  return (
    <>
      <IconText {...lookOf(result)}>{children}</IconText>
      {sequel ? (
        <Text variant="small" tone="soft" style={styles.sequel}>
          {sequel}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // In line with the text after the icon.
  sequel: { paddingLeft: 22 },
});
