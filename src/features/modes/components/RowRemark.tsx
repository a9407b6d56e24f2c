import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../shared/components';
import type { Tone } from '../../../shared/constants/theme';

interface Props {
  text: string;
  tone: Tone;
  children: ReactNode;
}

/** A line under a switch, with the button that acts on it. */
export function RowRemark({ text, tone, children }: Props): ReactElement {
  return (
    <Row wrap style={styles.row}>
      <Text variant="small" tone={tone} style={styles.text}>
        {text}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
