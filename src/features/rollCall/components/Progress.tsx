import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { progressOf, type RollCallCounts } from '../../../../domain/rollCall';
import { Column, Row, Text } from '../../../shared/components';
import { palette, radii, space } from '../../../shared/constants/theme';

interface Props {
  counts: RollCallCounts;
  /** Stands beside the figure. */
  children?: ReactNode;
}

export function Progress({ counts, children }: Props): ReactElement {
  const { t } = useTranslation('rollCall');
  const { accounted, total } = progressOf(counts);
  return (
    <Column>
      <Row wrap spread>
        <Text role="status" tone="soft" figures style={styles.words}>
          <Text variant="title" figures style={styles.figure}>
            {accounted}
          </Text>
          {` ${t('ofTotal', { total })}`}
        </Text>
        {children}
      </Row>
      <View aria-hidden style={styles.track}>
        <View style={[styles.fill, { flex: total && accounted / total }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  figure: { fontSize: 32, lineHeight: 40 },
  track: {
    height: space.sm,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: palette.line,
  },
  fill: { backgroundColor: palette.ok },
});
