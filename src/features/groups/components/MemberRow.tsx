import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, StatusCard, Text } from '../../../shared/components';
import { useBarrier } from '../../../store/site';
import { StateBadge, stateWord } from '../../commands';

export const MemberRow = memo(function Member({
  id,
  onPress,
}: {
  id: string;
  onPress(id: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const barrier = useBarrier(id);
  if (!barrier) return null;
  return (
    <StatusCard
      accessibilityLabel={`${barrier.name}, ${stateWord(t, barrier)}`}
      onPress={() => onPress(id)}
    >
      <Row spread>
        <Text variant="strong" style={styles.name}>
          {barrier.name}
        </Text>
        <StateBadge barrier={barrier} />
      </Row>
    </StatusCard>
  );
});

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
