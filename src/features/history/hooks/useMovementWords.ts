import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { wasDecidedOffline, type Movement } from '../../../../domain/movement';
import { capitalised } from '../../../../domain/text';
import { methodWord, MOVEMENT_WORDS } from '../../../../domain/words/movements';
import { phrases } from '../../../../domain/words/phrases';
import { useLanguage } from '../../../shared/hooks';

type Who = Pick<
  Movement,
  | 'method'
  | 'holderName'
  | 'plate'
  | 'reading'
  | 'vehicleClass'
  | 'permissionId'
> &
  Partial<Pick<Movement, 'userName' | 'reasonCode'>>;
type Outcome = Pick<Movement, 'result' | 'reasonCode'> &
  Partial<Pick<Movement, 'note' | 'undelivered' | 'outcome'>>;

export type MovementWords = (typeof MOVEMENT_WORDS)['en'] & {
  /** The plate or name by which the desk knows it, if there is one. */
  nameOf(movement: Who): string | null;
  whoOf(movement: Who): string;
  whereOf(movement: Movement, hideBarrier?: boolean): string;
  outcomeOf(movement: Outcome): string;
  /** What the sensors saw after the grant, and who gave it for a denied holder. Empty if `outcomeOf` says all. */
  sequelOf(movement: Movement): string;
  classOf(vehicleClass: string): string;
};

export function useMovementWords(): MovementWords {
  const { t } = useTranslation('history');
  const words = MOVEMENT_WORDS[useLanguage()];
  return useMemo(() => {
    const classOf = (vehicleClass: string): string =>
      t(`vehicleClass.${vehicleClass.toLowerCase()}`, {
        defaultValue: '',
        nsSeparator: false,
      }) || vehicleClass;
    const nameOf = (who: Who): string | null =>
      who.plate ??
      who.holderName ??
      who.reading ??
      (who.method === 'cloud' ? who.userName : null) ??
      null;
    return {
      ...words,
      classOf,
      nameOf,
      whoOf: who =>
        phrases(nameOf(who), who.plate && who.holderName) ||
        (who.reasonCode === 'fire_input' && words.fireInput) ||
        (who.vehicleClass
          ? classOf(who.vehicleClass)
          : t(`nameless.${who.method ?? 'forced'}`)),
      whereOf: ({ barrierName, direction, method, reasonCode }, hideBarrier) =>
        phrases(
          !hideBarrier && barrierName,
          direction !== 'none' && words.direction[direction],
          methodWord(words, { method, reasonCode }),
        ),
      sequelOf: movement => {
        const { outcome, userName, method } = movement;
        if (userName && method !== 'cloud')
          return t('desk:turnAway.by', { name: userName });
        return phrases(
          outcome &&
            outcome !== 'did_not_open' &&
            capitalised(words.outcome[outcome]),
          userName &&
            nameOf(movement) !== userName &&
            t('activity.by', { name: userName }),
          wasDecidedOffline(movement) && capitalised(words.decidedOffline),
          movement.flagged && capitalised(words.flagged),
        );
      },
      outcomeOf({ result, reasonCode, note, undelivered, outcome }) {
        const reason = words.reason[reasonCode];
        if (!result) return capitalised(reason);
        const failure = outcome
          ? capitalised(words.outcome[outcome])
          : t('notCarriedOut');
        const lead = undelivered ? failure : words.result[result];
        const byHand =
          reasonCode === 'opened_by_operator' ||
          reasonCode === 'emergency_passage';
        if (byHand)
          return [capitalised(reason), note].filter(Boolean).join(': ');
        return phrases(`${lead}: ${reason}`, note);
      },
    };
  }, [t, words]);
}
