import type { Barrier } from '../../../../domain/barrier';
import type { CommandInput } from '../../../../domain/command';
import { MANUAL_EXIT, NIGHT } from '../../../../domain/outputs';
import { SECOND } from '../../../../domain/time';
import { serverNow } from '../../../store/site';
import type { CommandRequest } from '../../commands';
import { EffectList } from '../components/EffectList';
import { nightEffects, overrideLasts, resumeEffects } from './nightEffects';
import { CONVOY_TIMES, labelOf, onTimesFor, type Output } from './outputs';
import type { Words } from './words';

/** One barrier, a group or the site, with the barriers that it stands for. */
export interface Scope {
  target: Pick<CommandInput, 'barrierId' | 'groupId' | 'site'>;
  name: string;
  barriers: readonly Barrier[];
}

export function scopeOf(barrier: Barrier): Scope {
  return {
    target: { barrierId: barrier.id },
    name: barrier.name,
    barriers: [barrier],
  };
}

function switching(
  scope: Scope,
  outputName: string,
  on: boolean,
): CommandInput {
  return {
    ...scope.target,
    action: on ? 'output_on' : 'output_off',
    outputName,
  };
}

export function nightRequest(
  words: Words,
  scope: Scope,
  on: boolean,
): CommandRequest {
  return {
    input: switching(scope, NIGHT, on),
    title: words.t(on ? 'night.askOn' : 'night.askOff', { name: scope.name }),
    text: overrideLasts(words, scope.barriers, serverNow()),
    extra: <EffectList effects={nightEffects(words, scope.barriers, on)} />,
  };
}

export function manualExitRequest(
  { t }: Words,
  scope: Scope,
  on: boolean,
): CommandRequest {
  return {
    input: switching(scope, MANUAL_EXIT, on),
    text: t(on ? 'exit.effectOn' : 'exit.effectOff'),
  };
}

export function convoyRequest(scope: Scope, on: boolean): CommandRequest {
  return {
    input: { ...scope.target, action: on ? 'convoy_on' : 'convoy_off' },
    durations: on ? CONVOY_TIMES : undefined,
  };
}

/** `namesakes` are the outputs of that name at the scope's barriers. */
export function outputRequest(
  { t, time }: Words,
  scope: Scope,
  namesakes: readonly [Output, ...Output[]],
  on: boolean,
): CommandRequest {
  const [output] = namesakes;
  const input = switching(scope, output.name, on);
  const moves = namesakes.some(each => each.movesBarrier);
  const caution = moves ? `${t('output.moves')} ` : '';
  if (on && namesakes.every(each => each.kind === 'pulse')) {
    return {
      input,
      title: t('output.askPulse', {
        output: labelOf(output),
        name: scope.name,
      }),
      text:
        caution + t('output.pulseEffect', { seconds: output.pulseMs / SECOND }),
      confirmLabel: t('output.pulse'),
      doneText: t('output.pulsed'),
    };
  }
  const forced = scope.barriers.some(
    each => each.intent.outputs[output.name]?.cause === 'emergency',
  );
  let effect = on ? t('output.effectOn') : t('output.effectOff');
  if (forced && !on) effect = t('output.silence');
  else if (output.followsNight) effect = t('output.effectFollower');
  else if (on && output.maxOnSeconds) {
    const duration = time.duration(output.maxOnSeconds * SECOND);
    effect = t('output.effectLimited', { duration });
  }
  const timeable = on && namesakes.every(each => each.kind === 'latch');
  return {
    input,
    text: caution + effect,
    durations: timeable ? onTimesFor(namesakes) : undefined,
  };
}

export function resumeRequest(
  words: Words,
  scope: Scope,
  outputName: string,
  label: string,
): CommandRequest {
  const { t } = words;
  return {
    input: { ...scope.target, action: 'resume', outputName },
    title: t('resume.ask', { output: label, name: scope.name }),
    confirmLabel: t('resume.action'),
    extra: outputName === NIGHT && (
      <EffectList effects={resumeEffects(words, scope.barriers, serverNow())} />
    ),
  };
}
