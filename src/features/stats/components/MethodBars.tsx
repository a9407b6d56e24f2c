import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { methodsByUse, type Stats } from '../../../../domain/stats';
import { MOVEMENT_WORDS } from '../../../../domain/words/movements';
import { Column, Row, Text } from '../../../shared/components';
import { palette, radii } from '../../../shared/constants/theme';
import { useLanguage } from '../../../shared/hooks';

export function MethodBars({ stats }: { stats: Stats }): ReactElement {
  const words = MOVEMENT_WORDS[useLanguage()].method;
  const total = stats.granted + stats.denied;
  return (
    <Column role="list">
      {methodsByUse(stats).map(method => (
        <Column key={method} role="listitem" gap="xs">
          <Row spread>
            <Text variant="small">{words[method]}</Text>
            <Text variant="small" tone="soft" figures>
              {stats.byMethod[method]}
            </Text>
          </Row>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                { width: `${(100 * stats.byMethod[method]) / total}%` },
              ]}
            />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: palette.line,
  },
  fill: {
    height: 6,
    minWidth: 6,
    borderRadius: radii.round,
    backgroundColor: palette.glow,
  },
});
