import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH } from '../constants/theme';
import type { Tone } from '../constants/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  children: ReactNode;
  tone?: Tone;
  action?: Action;
}

export function SectionLabel({
  children,
  tone = 'faint',
  action,
}: Props): ReactElement {
  return (
    <Row spread wrap style={styles.row}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        tone={tone}
        style={styles.label}
      >
        {children}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="small" tone="glow">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.sm, rowGap: 12 },
  label: { flexShrink: 1 },
  // A full target that takes no more room than the label beside it.
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    marginVertical: -12,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});
