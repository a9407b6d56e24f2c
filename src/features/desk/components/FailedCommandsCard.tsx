import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutstandingCommand } from '../../../../domain/command';
import { phrases } from '../../../../domain/words/phrases';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Notice,
  StatusCard,
  Text,
  TitleRow,
} from '../../../shared/components';
import { useCan, useSiteTime } from '../../../shared/hooks';
import { useSite } from '../../../store/site';
import { useDismissCommand } from '../../commands';

interface Props {
  command: OutstandingCommand;
  barrierIds: readonly string[];
}

/** One command that failed at many barriers. */
export function FailedCommandsCard({
  command,
  barrierIds,
}: Props): ReactElement {
  const { t } = useTranslation('desk');
  const { moment } = useSiteTime();
  const errorWords = useErrorWords();
  const dismiss = useDismissCommand();
  const mayDismiss = useCan('command');
  const names = useSite(({ barriers }) =>
    barrierIds.map(id => barriers.get(id)?.name).join(', '),
  );
  const title = t('failedAtMany', {
    action: t(`commands:action.${command.action}.word`),
    total: barrierIds.length,
  });
  return (
    <StatusCard tone="warn" accessibilityLabel={title}>
      <TitleRow title={title}>
        <Text variant="small" tone="soft" figures>
          {phrases(command.userName, moment(command.createdAt))}
        </Text>
      </TitleRow>
      <Text variant="small" tone="soft" numberOfLines={3}>
        {names}
      </Text>
      {mayDismiss && (
        <Button
          compact
          kind="outline"
          label={t('commands:dismiss')}
          accessibilityLabel={`${t('commands:dismiss')}: ${title}`}
          busy={dismiss.isPending}
          onPress={() => dismiss.mutate({ commandId: command.commandId })}
        />
      )}
      {dismiss.error && (
        <Notice tone="danger">{errorWords(dismiss.error)}</Notice>
      )}
    </StatusCard>
  );
}
