import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { takesEffectLate, UNVERIFIED } from '../../../../domain/command';
import { SECOND } from '../../../../domain/time';
import { Icon, IconButton, Text } from '../../../shared/components';
import {
  palette,
  radii,
  space,
  toneColor,
  TOUCH,
} from '../../../shared/constants/theme';
import { announce } from '../../../shared/platform/device';
import { useBarrier } from '../../../store/site';
import { useDismissCommand } from '../api/commands';
import { useCommandSubject } from '../hooks/useCommandSubject';
import { useFollowUp } from '../hooks/useFollowUp';
import type { CommandFlowState } from '../types';
import { commandReasonText, failureTitle } from '../utils/commandWords';
import { isUnderWay } from '../utils/followUp';
import { useShowsCommand } from '../utils/shownCommands';
import { MemberResults } from './MemberResults';

const SUCCESS_STAYS_MS = 6 * SECOND;
const ICONS = {
  ok: 'check-circle',
  soft: 'send',
  warn: 'alert-circle',
  danger: 'close-circle',
} as const;

interface Outcome {
  /** `glow` while there is more to come. */
  tone: 'glow' | keyof typeof ICONS;
  title: string;
  detail: string | null;
}
type Run = NonNullable<CommandFlowState['run']>;

function useOutcome(run: Run): Outcome {
  const { t } = useTranslation('commands');
  const subject = useCommandSubject(run.input);
  const step = useFollowUp(run);
  const barrier = useBarrier(run.input.barrierId);
  const action = t(`action.${run.input.action}.word`);
  const results = run.input.barrierId ? [] : (run.command?.results ?? []);
  const done = results.filter(({ status }) => status === 'done').length;
  const tally =
    results.length > 0 ? t('tally', { done, total: results.length }) : null;

  if (run.status === 'pending') {
    const title = t('pending', { action });
    return { tone: 'glow', title, detail: tally ?? t('awaitingController') };
  }
  if (run.input.barrierId && run.command?.results[0]?.late) {
    const happened = barrier && takesEffectLate(run.command, barrier);
    return {
      tone: happened ? 'ok' : 'warn',
      title: t('late.title', { action }),
      detail: t(happened ? 'late.happened' : 'late.lapsed'),
    };
  }
  if (run.status !== 'done') {
    return {
      tone: run.status === 'timeout' || done > 0 ? 'warn' : 'danger',
      title: done > 0 ? t('ended.partly', { action }) : failureTitle(t, run),
      detail: tally ?? commandReasonText(t, run.reason),
    };
  }
  if (run.reason === UNVERIFIED)
    return {
      tone: 'soft',
      title: t('pulseSent'),
      detail: tally ?? t('pulseUnverified'),
    };
  if (step === null) {
    const title = run.doneText ?? t('ended.done', { action });
    return { tone: 'ok', title, detail: tally ?? t('accepted') };
  }
  const title = t(`followUp.${step}`, subject);
  if (step === 'trouble' || step === 'notOpened')
    return { tone: 'warn', title, detail: t('accepted') };
  return isUnderWay(step)
    ? { tone: 'glow', title, detail: t('accepted') }
    : { tone: 'ok', title: run.doneText ?? title, detail: null };
}

function Progress({
  run,
  onDismiss,
}: {
  run: Run;
  onDismiss?: () => void;
}): ReactElement {
  const { t } = useTranslation('commands');
  const { tone, title, detail } = useOutcome(run);
  const dismissForAll = useDismissCommand();
  useShowsCommand(run.command?.id);

  useEffect(() => {
    announce(title);
  }, [title]);
  // A failure stays until it has been read.
  useEffect(() => {
    if ((tone !== 'ok' && tone !== 'soft') || !onDismiss) return undefined;
    const timer = setTimeout(onDismiss, SUCCESS_STAYS_MS);
    return () => clearTimeout(timer);
  }, [tone, onDismiss]);

  return (
    <View role="status" style={[styles.card, { borderColor: toneColor[tone] }]}>
      <View style={styles.summary}>
        {tone === 'glow' ? (
          <ActivityIndicator aria-hidden color={palette.glow} />
        ) : (
          <Icon name={ICONS[tone]} size={22} color={toneColor[tone]} />
        )}
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {detail !== null && (
            <Text variant="small" tone="soft">
              {detail}
            </Text>
          )}
        </View>
        {run.status !== 'pending' && onDismiss && (
          <IconButton
            icon="close"
            label={t('dismiss')}
            onPress={() => {
              if (run.command && run.status !== 'done')
                dismissForAll.mutate({ commandId: run.command.id });
              onDismiss();
            }}
          />
        )}
      </View>
      {!run.input.barrierId && run.command && (
        <MemberResults results={run.command.results} />
      )}
    </View>
  );
}

export function CommandProgress({
  flow: { run, dismiss },
  lasting = false,
}: {
  flow: CommandFlowState;
  /** It stays until whatever holds it is closed. */
  lasting?: boolean;
}): ReactElement | null {
  // The key gives each command a fresh memory of how far its barrier has come.
  return (
    run && (
      <Progress
        key={run.serial}
        run={run}
        onDismiss={lasting ? undefined : dismiss}
      />
    )
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderRadius: radii.md,
    backgroundColor: palette.sheet,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + space.xs,
    minHeight: TOUCH,
  },
  words: { flex: 1 },
});
