import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Text } from '../../../shared/components';
import { space, TOUCH } from '../../../shared/constants/theme';

interface Props {
  label: string;
  calling: boolean;
  /** Its buttons. */
  children: ReactNode;
}

export function DeskHeading({ label, calling, children }: Props): ReactElement {
  return (
    <Row gap={0} style={styles.heading}>
      <Text
        role="heading"
        aria-level={2}
        variant="label"
        tone={calling ? 'warn' : 'faint'}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, paddingLeft: space.md, paddingRight: space.xs },
  label: { flex: 1 },
});
