import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OutstandingCommand } from '../../../../domain/command';
import { phrases } from '../../../../domain/words/phrases';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Notice,
  Row,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useCan, useSiteTime } from '../../../shared/hooks';
import { useBarrier } from '../../../store/site';
import { useDismissCommand } from '../api/commands';
import { useCommandSubject } from '../hooks/useCommandSubject';
import { commandReasonText } from '../utils/commandWords';

interface Props {
  command: OutstandingCommand;
  /** Away from the barrier's own detail, the card names it. */
  named?: boolean;
}

export function OutstandingCommandCard({
  command,
  named,
}: Props): ReactElement {
  const { t } = useTranslation('commands');
  const { moment } = useSiteTime();
  const errorWords = useErrorWords();
  const subject = useCommandSubject(command);
  const lock = useBarrier(command.barrierId)?.lock;
  const dismiss = useDismissCommand();
  const mayDismiss = useCan('command');
  const { status, reason, late } = command;
  const pending = status === 'pending';
  const action = [t(`action.${command.action}.word`), subject.output]
    .filter(Boolean)
    .join(' ');
  const title = phrases(
    named && subject.name,
    t(pending ? 'pending' : `ended.${status}`, { action }),
  );
  const failure = [
    command.action === 'lock' && lock === 'none' && t('notLocked'),
    late ? t('late.lapsed') : commandReasonText(t, reason),
  ];

  return (
    <StatusCard tone={pending ? 'glow' : 'warn'} accessibilityLabel={title}>
      <TitleRow title={title}>
        <Text variant="small" tone="soft" figures>
          {phrases(command.userName, moment(command.createdAt))}
        </Text>
      </TitleRow>
      <Row wrap>
        <View style={styles.detail}>
          <Text variant="small" tone="soft">
            {pending
              ? t('awaitingController')
              : failure.filter(Boolean).join(' ')}
          </Text>
        </View>
        {mayDismiss && !pending && (
          <Button
            compact
            kind="outline"
            label={t('dismiss')}
            accessibilityLabel={`${t('dismiss')}: ${title}`}
            busy={dismiss.isPending}
            onPress={() => dismiss.mutate(command)}
          />
        )}
      </Row>
      {dismiss.error && (
        <Notice tone="danger">{errorWords(dismiss.error)}</Notice>
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  detail: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
