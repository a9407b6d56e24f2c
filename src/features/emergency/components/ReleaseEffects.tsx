import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconText, Loaded } from '../../../shared/components';
import { useReleaseEffects } from '../api/emergencies';
import { useNameSummary } from '../hooks/useNameSummary';

const LOOKS = {
  reopens: { icon: 'boom-gate-up', tone: 'warn' },
  stays_emergency_locked: { icon: 'shield-lock', tone: 'danger' },
  stays_locked: { icon: 'lock', tone: 'danger' },
  normal: { icon: 'check', tone: 'soft' },
} as const;

/** What will move, and what will stay shut, told before the release. */
export function ReleaseEffects({
  emergencyId,
}: {
  emergencyId: string;
}): ReactElement {
  const { t } = useTranslation('emergency');
  const summarise = useNameSummary();
  const query = useReleaseEffects(emergencyId);

  return (
    <Loaded query={query}>
      {({ items }) => (
        <Column gap="xs">
          {Object.entries(LOOKS).flatMap(([effect, look]) => {
            const affected = items.filter(item => item.effect === effect);
            return [...new Set(affected.map(item => item.keptBy))].map(
              keptBy => {
                const alike = affected.filter(item => item.keptBy === keptBy);
                return (
                  <IconText key={`${effect} ${keptBy}`} {...look}>
                    {t(`effect.${effect}`, {
                      names: summarise(alike),
                      count: alike.length,
                      keptBy,
                    })}
                  </IconText>
                );
              },
            );
          })}
        </Column>
      )}
    </Loaded>
  );
}
