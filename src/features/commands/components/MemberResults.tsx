import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandResult } from '../../../../domain/command';
import { Button, Column, IconText } from '../../../shared/components';
import { useSite } from '../../../store/site';
import { commandReasonText } from '../utils/commandWords';

const PAGE = 8;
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
      ? t(`member.${result.status}`)
      : commandReasonText(t, result.reason);
  return (
    <IconText {...LOOKS[result.status]}>
      {`${name ?? t('member.deleted')}: ${outcome}`}
    </IconText>
  );
}

/** Each barrier's result of a group or site command, those that need attention first. */
export function MemberResults({
  results,
}: {
  results: readonly CommandResult[];
}): ReactElement {
  const { t } = useTranslation('commands');
  const [shown, setShown] = useState(PAGE);
  const ordered = ORDER.flatMap(status =>
    results.filter(result => result.status === status),
  );
  return (
    <Column gap="xs">
      {ordered.slice(0, shown).map(result => (
        <MemberResult key={result.barrierId} result={result} />
      ))}
      {results.length > shown && (
        <Button
          kind="quiet"
          compact
          label={t('member.more', { count: results.length - shown })}
          onPress={() => setShown(shown + 5 * PAGE)}
        />
      )}
    </Column>
  );
}
