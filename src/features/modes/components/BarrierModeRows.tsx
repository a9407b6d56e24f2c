import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { phrases } from '../../../../domain/words/phrases';
import { Column, IconRow } from '../../../shared/components';
import { useBarrier } from '../../../store/site';
import { useWords } from '../hooks/useWords';
import { labelOf } from '../utils/outputs';
import { fewNames, type Words } from '../utils/words';
import { ConvoyRow } from './ConvoyRow';
import { NightRow } from './NightRow';
import { WaitingVehicle } from './WaitingVehicle';

function outputSummary(
  words: Words,
  { outputs, intent, link }: Barrier,
): string {
  const { t } = words;
  const listed = (key: string, some: typeof outputs): string | false =>
    some.length > 0 && t(key, { names: fewNames(words, some.map(labelOf)) });
  const reported = outputs.filter(each => each.on !== null);
  const states =
    link === 'connected' && reported.length > 0
      ? listed(
          'summary.on',
          outputs.filter(each => each.on),
        ) || t('summary.noneOn')
      : t(outputs.length > 0 ? 'summary.unknown' : 'summary.none');
  return phrases(
    listed(
      'summary.mismatch',
      outputs.filter(each => each.mismatch),
    ),
    states,
    intent.manualExit.on && t('summary.manualExit'),
  );
}

export function BarrierModeRows({
  barrierId,
}: {
  barrierId: string;
}): ReactElement | null {
  const words = useWords();
  const navigation = useNavigation();
  const barrier = useBarrier(barrierId);
  if (!barrier) return null;
  return (
    // Keyed, so that one barrier's command result never shows under another's name.
    <Column key={barrierId} gap="sm">
      <WaitingVehicle barrierId={barrierId} />
      <NightRow barrier={barrier} />
      <ConvoyRow barrier={barrier} />
      <IconRow
        icon="lightbulb-on-outline"
        title={words.t('output.title')}
        detail={outputSummary(words, barrier)}
        detailTone={
          barrier.outputs.some(each => each.mismatch) ? 'warn' : 'soft'
        }
        onPress={() => navigation.navigate('NightAndOutputs', { barrierId })}
      />
    </Column>
  );
}
