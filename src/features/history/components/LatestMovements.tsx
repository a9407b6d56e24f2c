import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorWords } from '../../../shared/api';
import { LoadingState, Notice, Text } from '../../../shared/components';
import { useMovements } from '../api/useMovements';
import { MovementCard } from './MovementCard';
import { WhySheet } from './WhySheet';

/** The newest movements of one barrier or of the site, live, each with its explanation. */
export function LatestMovements({
  barrierId,
  limit,
}: {
  barrierId?: string;
  limit: number;
}): ReactElement {
  const { t } = useTranslation('history');
  const errorWords = useErrorWords();
  const [explained, setExplained] = useState<string | null>(null);
  const { movements, query } = useMovements({ barrierId }, { limit });
  if (query.isPending) return <LoadingState />;
  if (!query.data) {
    return (
      <Notice
        action={{ label: t('retry'), onPress: () => void query.refetch() }}
      >
        {errorWords(query.error)}
      </Notice>
    );
  }
  return (
    <>
      {movements.length === 0 && (
        <Text variant="small" tone="soft">
          {t('empty.none')}
        </Text>
      )}
      {movements.map(movement => (
        <MovementCard
          key={movement.id}
          movement={movement}
          hideBarrier={barrierId !== undefined}
          onPress={setExplained}
        />
      ))}
      <WhySheet movementId={explained} onClose={() => setExplained(null)} />
    </>
  );
}
