import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Barrier } from '../../../../domain/barrier';
import { MANUAL_EXIT } from '../../../../domain/outputs';
import { Column, IconRow, SectionLabel } from '../../../shared/components';
import { useCan, useGroups } from '../../../shared/hooks';
import { useBarriers } from '../../../store/site';
import { useWords } from '../hooks/useWords';
import {
  labelOf,
  MODE_ICONS,
  OUTPUT_ICONS,
  type Output,
} from '../utils/outputs';
import {
  convoyRequest,
  manualExitRequest,
  outputRequest,
  resumeRequest,
} from '../utils/requests';
import { NightTally } from './NightTally';
import { TallyRow } from './TallyRow';

/** The members' outputs by name. An offline member's last report counts as none. */
function namesakesAmong(members: Barrier[]): [Output, ...Output[]][] {
  const byName = new Map<string, [Output, ...Output[]]>();
  for (const { outputs, link } of members) {
    for (const each of outputs) {
      const output = link === 'offline' ? { ...each, on: null } : each;
      const known = byName.get(output.name);
      if (known) known.push(output);
      else byName.set(output.name, [output]);
    }
  }
  return [...byName.values()];
}

export function GroupModeRows({
  groupId,
}: {
  groupId: string;
}): ReactElement | null {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  const isAdmin = useCan('administer');
  const group = useGroups().find(each => each.id === groupId);
  const barriers = useBarriers().filter(each =>
    each.groupIds.includes(groupId),
  );
  const [first] = barriers;
  if (!group || !first) return null;
  const scope = { target: { groupId }, name: group.name, barriers };
  const having = (mode: Barrier['modes'][number]): (boolean | null)[] =>
    barriers.map(each =>
      each.link === 'offline' ? null : each.modes.includes(mode),
    );

  return (
    <Column gap="sm">
      <SectionLabel>{t('title')}</SectionLabel>
      <NightTally scope={scope} />
      <TallyRow
        icon={MODE_ICONS.manualExit}
        title={t('exit.title')}
        states={having('manual_exit')}
        request={on => manualExitRequest(words, scope, on)}
        resume={
          barriers.some(each => each.intent.manualExit.overriding) &&
          (() => resumeRequest(words, scope, MANUAL_EXIT, t('exit.title')))
        }
      />
      <TallyRow
        icon={MODE_ICONS.convoy}
        title={t('convoy.title')}
        states={having('convoy')}
        request={on => convoyRequest(scope, on)}
      />
      {namesakesAmong(barriers).map(namesakes => {
        const [output] = namesakes;
        return (
          <TallyRow
            key={output.name}
            icon={OUTPUT_ICONS[output.icon]}
            title={labelOf(output)}
            states={namesakes.map(each => each.on)}
            disagreeing={barriers
              .filter(({ outputs }) =>
                outputs.some(
                  each => each.name === output.name && each.mismatch,
                ),
              )
              .map(each => each.name)}
            pulse={namesakes.every(each => each.kind === 'pulse')}
            request={on => outputRequest(words, scope, namesakes, on)}
            resume={
              barriers.some(
                each => each.intent.outputs[output.name]?.overriding,
              ) &&
              (() => resumeRequest(words, scope, output.name, labelOf(output)))
            }
          />
        );
      })}
      {isAdmin && (
        <IconRow
          icon="cog-outline"
          title={t('nightSetup.title')}
          detail={t('nightSetup.forGroup')}
          onPress={() =>
            navigation.navigate('NightSetup', { barrierId: first.id, groupId })
          }
        />
      )}
    </Column>
  );
}
