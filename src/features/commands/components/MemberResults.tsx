import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UNVERIFIED, type CommandResult } from '../../../../domain/command';
import { Column, IconText, Rows } from '../../../shared/components';
import { useSite } from '../../../store/site';
import { commandReasonText } from '../utils/commandWords';

const ROWS_AT_FIRST = 8;
const ORDER = ['failed', 'timeout', 'pending', 'done'] as const;
const LOOKS = {
  failed: { icon: 'close-circle', tone: 'danger' },
  timeout: { icon: 'timer-alert', tone: 'warn' },
  pending: { icon: 'timer-sand', tone: 'soft' },
  done: { icon: 'check-circle', tone: 'ok' },
} as const;

function MemberResult({ result }: { result: CommandResult }): ReactElement {
  const { t } = useTranslation('commands');
  const name = useSite(site => site.barriers.get(result.barrierId)?.name);
  const outcome =
    result.status === 'done' || result.status === 'pending'
      ? t(`member.${result.reason === UNVERIFIED ? 'sent' : result.status}`)
      : commandReasonText(t, result.reason);
  return (
    <IconText {...LOOKS[result.status]}>
      {`${name ?? t('member.deleted')}: ${result.late ? t('member.late') : outcome}`}
    </IconText>
  );
}

/** Each barrier's result of a group or site command, those that need attention first. */
export function MemberResults({
  results,
}: {
  results: readonly CommandResult[];
}): ReactElement | null {
  // Names come from the live link, and an emergency lock can be sent before it was ever up.
  const hasNames = useSite(site => site.barriers.size > 0);
  if (!hasNames) return null;
  const ordered = ORDER.flatMap(status =>
    results.filter(result => result.status === status),
  );
  return (
    <Column gap="xs">
      <Rows
        first={ROWS_AT_FIRST}
        items={ordered}
        renderRow={result => (
          <MemberResult key={result.barrierId} result={result} />
        )}
      />
    </Column>
  );
}
