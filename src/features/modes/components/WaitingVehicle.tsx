import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  Row,
  StatusCard,
  Text,
  toast,
} from '../../../shared/components';
import { palette } from '../../../shared/constants/theme';
import { useNow } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { CommandFlow, useCommandFlow, useCommandGate } from '../../commands';
import { useWords } from '../hooks/useWords';
import { runningTime, whoPasses } from '../utils/words';

interface Props {
  barrierId: string;
  /** Away from the barrier's own screens, the card names it. */
  named?: boolean;
}

function Wait({
  since,
  context,
}: {
  since: string;
  context?: string;
}): ReactElement {
  const words = useWords();
  const duration = runningTime(words, useNow() - Date.parse(since));
  return (
    <Text variant="small" tone="warn" figures>
      {words.t('waiting.for', { duration, context })}
    </Text>
  );
}

export function WaitingVehicle({
  barrierId,
  named,
}: Props): ReactElement | null {
  const { t } = useWords();
  const barrier = useBarrier(barrierId);
  const flow = useCommandFlow();
  const gate = useCommandGate(barrierId, 'open');
  if (!barrier?.exitWaitingSince) return null;
  const { name, exitWaitingSince } = barrier;
  const context = whoPasses(barrier);

  const letOut = (): void =>
    flow.ask({
      input: { action: 'open', barrierId, direction: 'out' },
      title: t('waiting.ask', { name, context }),
      text: t('waiting.effect'),
      confirmLabel: t('waiting.letOut'),
      lastsWhile: site =>
        site.barriers.get(barrierId)?.exitWaitingSince === exitWaitingSince,
      // The card goes as soon as the vehicle stops waiting, and its result with it.
      onEnd: ({ status }) => {
        if (status !== 'done') return;
        flow.dismiss();
        toast(t('waiting.accepted', { name }));
      },
    });

  return (
    <StatusCard tone="warn">
      <Row wrap style={styles.row}>
        <Row style={styles.main}>
          <Icon
            name={context ? 'walk' : 'car'}
            size={22}
            color={palette.warn}
          />
          <View style={styles.words}>
            {named && <Text variant="strong">{name}</Text>}
            <Wait since={exitWaitingSince} context={context} />
          </View>
        </Row>
        {gate.visible && (
          <Button
            compact
            kind="bright"
            label={t('waiting.letOut')}
            accessibilityLabel={`${name}: ${t('waiting.letOut')}`}
            busy={flow.pending}
            disabled={!gate.allowed}
            onPress={letOut}
          />
        )}
      </Row>
      {gate.visible && gate.reason !== null && (
        <Text variant="small" tone="soft">
          {gate.reason}
        </Text>
      )}
      <CommandFlow flow={flow} />
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  words: { flex: 1 },
});
