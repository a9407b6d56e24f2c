import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { IconRow, Row, StatusCard, Text } from '../../../shared/components';
import { StateBadge } from '../../commands';
import { useOpenHandoverItem } from '../hooks/useOpenHandoverItem';
import type { HandoverItem } from '../utils/handover';

interface Props {
  barrier: Barrier;
  items: HandoverItem[];
}

export function HandoverCard({ barrier, items }: Props): ReactElement {
  const open = useOpenHandoverItem();
  return (
    <StatusCard tone={items[0]?.tone} accessibilityLabel={barrier.name}>
      <Row spread wrap>
        <Text variant="heading">{barrier.name}</Text>
        <StateBadge barrier={barrier} />
      </Row>
      {items.map((item, index) => (
        <IconRow
          key={index}
          icon={item.icon}
          tone={item.tone}
          title={item.title}
          detail={item.detail}
          onPress={() => open(item, barrier.id)}
        />
      ))}
    </StatusCard>
  );
}
