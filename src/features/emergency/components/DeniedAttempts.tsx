import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Emergency } from '../../../../domain/emergency';
import { SectionLabel, Text } from '../../../shared/components';
import { MovementCard, useMovements, WhySheet } from '../../history';

const SHOWN = 5;

/** Who has tried to pass since the lock. */
export function DeniedAttempts({
  emergency,
}: {
  emergency: Emergency;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const navigation = useNavigation();
  const [explained, explain] = useState<string | null>(null);
  const filter = {
    barrierId: emergency.barrierId ?? undefined,
    groupId: emergency.groupId ?? undefined,
    from: emergency.startedAt,
    result: 'denied',
  } as const;
  const { movements, query } = useMovements(filter, { limit: SHOWN });
  const all = {
    label: t('allAttempts'),
    onPress: () => navigation.navigate('History', filter),
  };
  const none = emergency.recorded ? 'noAttempts' : 'attemptsUnrecorded';

  return (
    <>
      <SectionLabel action={movements.length > 0 ? all : undefined}>
        {t('attempts')}
      </SectionLabel>
      {movements.slice(0, SHOWN).map(movement => (
        <MovementCard
          key={movement.id}
          movement={movement}
          onPress={() => explain(movement.id)}
        />
      ))}
      {movements.length === 0 && !query.isPending && (
        <Text variant="small" tone="soft">
          {t(query.isError ? 'attemptsUnknown' : none)}
        </Text>
      )}
      <WhySheet movementId={explained} onClose={() => explain(null)} />
    </>
  );
}
