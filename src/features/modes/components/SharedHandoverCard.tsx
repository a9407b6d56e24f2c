import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { Button, IconRow, Row, StatusCard } from '../../../shared/components';
import { useOpenHandoverItem } from '../hooks/useOpenHandoverItem';
import type { HandoverItem } from '../utils/handover';

const NAMED_AT_FIRST = 4;
const NAMED_PER_PRESS = 100;

interface Props {
  item: HandoverItem;
  barriers: Barrier[];
}

export function SharedHandoverCard({ item, barriers }: Props): ReactElement {
  const { t } = useTranslation('modes');
  const open = useOpenHandoverItem();
  const [room, setRoom] = useState(NAMED_AT_FIRST);
  const total = barriers.length;
  // "1 more" would take the place of the name that it hides.
  const named = total === room + 1 ? total : room;
  const title = t('handover.shared', { title: item.title, total });
  return (
    <StatusCard tone={item.tone} accessibilityLabel={title}>
      <IconRow
        icon={item.icon}
        tone={item.tone}
        title={title}
        detail={item.detail}
      />
      <Row wrap>
        {barriers.slice(0, named).map(({ id, name }) => (
          <Button
            key={id}
            compact
            grow
            kind="outline"
            label={name}
            onPress={() => open(item, id)}
          />
        ))}
        {total > named && (
          <Button
            compact
            kind="quiet"
            label={t('handover.more', { number: total - named })}
            onPress={() => setRoom(room + NAMED_PER_PRESS)}
          />
        )}
      </Row>
    </StatusCard>
  );
}
