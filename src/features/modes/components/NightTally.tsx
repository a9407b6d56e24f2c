import type { ReactElement } from 'react';
import { NIGHT } from '../../../../domain/outputs';
import { useWords } from '../hooks/useWords';
import { MODE_ICONS } from '../utils/outputs';
import { nightRequest, resumeRequest, type Scope } from '../utils/requests';
import { TallyRow } from './TallyRow';

export function NightTally({ scope }: { scope: Scope }): ReactElement {
  const words = useWords();
  const title = words.t('night.title');
  return (
    <TallyRow
      icon={MODE_ICONS.night}
      title={title}
      states={scope.barriers.map(({ link, nightRelay, intent }) =>
        link === 'offline' ? null : (nightRelay.on ?? intent.night.on),
      )}
      disagreeing={scope.barriers
        .filter(each => each.nightRelay.mismatch)
        .map(each => each.name)}
      request={on => nightRequest(words, scope, on)}
      resume={
        scope.barriers.some(each => each.intent.night.overriding) &&
        (() => resumeRequest(words, scope, NIGHT, title))
      }
    />
  );
}
