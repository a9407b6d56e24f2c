import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../../../shared/components';
import { space, TOUCH } from '../../../shared/constants/theme';

interface Props {
  label: string;
  /** A second line, which leaves the height as it is. */
  detail?: string;
  calling: boolean;
  /** Its buttons. */
  children: ReactNode;
}

export function DeskHeading({
  label,
  detail,
  calling,
  children,
}: Props): ReactElement {
  return (
    <Row gap={0} style={styles.heading}>
      <View style={styles.label}>
        <Text
          role="heading"
          aria-level={2}
          variant="label"
          tone={calling ? 'warn' : 'faint'}
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH, paddingLeft: space.md, paddingRight: space.xs },
  label: { flex: 1 },
});
