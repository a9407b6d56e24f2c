import type { ReactElement } from 'react';
import {
  Column,
  Notice,
  Screen,
  SectionLabel,
  StatusCard,
  Text,
} from '../../../shared/components';
import { useCan } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useCommandGate } from '../../commands';
import { ConvoyRow } from '../components/ConvoyRow';
import { ManualExitRow } from '../components/ManualExitRow';
import { NightRow } from '../components/NightRow';
import { NightStrip } from '../components/NightStrip';
import { OutputRow } from '../components/OutputRow';
import { ScheduleRow } from '../components/ScheduleRow';
import { WaitingVehicle } from '../components/WaitingVehicle';
import { WithBarrier } from '../components/WithBarrier';
import { useWords } from '../hooks/useWords';
import { nightSummary } from '../utils/nightEffects';

export function NightAndOutputsScreen({
  route,
  navigation,
}: ScreenProps<'NightAndOutputs'>): ReactElement {
  const words = useWords();
  const { t } = words;
  const { barrierId } = route.params;
  const isAdmin = useCan('administer');
  const gate = useCommandGate(barrierId);
  const setUp = (
    screen: 'NightSetup' | 'OutputSetup',
    label: string,
  ): { label: string; onPress: () => void } | undefined =>
    isAdmin
      ? { label, onPress: () => navigation.navigate(screen, { barrierId }) }
      : undefined;

  return (
    <WithBarrier barrierId={barrierId} title={t('title')}>
      {barrier => (
        <Screen title={t('title')} subtitle={barrier.name} width="narrow">
          {gate.visible && gate.reason !== null && (
            <Notice tone="warn">{gate.reason}</Notice>
          )}
          <Column gap="sm">
            <SectionLabel action={setUp('NightSetup', t('nightSetup.open'))}>
              {t('night.section')}
            </SectionLabel>
            <StatusCard>
              <NightRow barrier={barrier}>
                <NightStrip barrier={barrier} intent={barrier.intent.night} />
                <Text variant="small" tone="soft">
                  {nightSummary(words, barrier)}
                </Text>
              </NightRow>
            </StatusCard>
          </Column>
          <Column gap="sm">
            <SectionLabel>{t('exit.section')}</SectionLabel>
            <ManualExitRow barrier={barrier} />
            <WaitingVehicle barrierId={barrierId} />
            <ConvoyRow barrier={barrier} />
          </Column>
          <Column gap="sm">
            <SectionLabel action={setUp('OutputSetup', t('outputSetup.open'))}>
              {t('output.title')}
            </SectionLabel>
            {barrier.outputs.map(output => (
              <OutputRow key={output.name} barrier={barrier} output={output} />
            ))}
            {barrier.outputs.length === 0 && (
              <Text variant="small" tone="soft">
                {t(isAdmin ? 'output.emptyAdmin' : 'output.empty')}
              </Text>
            )}
          </Column>
          <Column gap="sm">
            <SectionLabel>{t('schedule.section')}</SectionLabel>
            <ScheduleRow barrier={barrier} />
          </Column>
        </Screen>
      )}
    </WithBarrier>
  );
}
