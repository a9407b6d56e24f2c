import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Movement } from '../../../../domain/movement';
import { capitalised } from '../../../../domain/text';
import { MOVEMENT_WORDS } from '../../../../domain/words/movements';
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
  Partial<Pick<Movement, 'userName'>>;
type Outcome = Pick<Movement, 'result' | 'reasonCode'> &
  Partial<Pick<Movement, 'note' | 'undelivered'>>;

export type MovementWords = (typeof MOVEMENT_WORDS)['en'] & {
  /** The plate or name by which the desk knows it, if there is one. */
  nameOf(movement: Who): string | null;
  whoOf(movement: Who): string;
  whereOf(movement: Movement, hideBarrier?: boolean): string;
  outcomeOf(movement: Outcome): string;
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
      who.userName ?? who.plate ?? who.holderName ?? who.reading;
    return {
      ...words,
      classOf,
      nameOf,
      whoOf: who =>
        phrases(nameOf(who), who.plate && who.holderName) ||
        (who.vehicleClass
          ? classOf(who.vehicleClass)
          : t(`nameless.${who.method}`)),
      whereOf: ({ barrierName, direction, method }, hideBarrier) =>
        phrases(
          !hideBarrier && barrierName,
          direction !== 'none' && words.direction[direction],
          method && words.method[method],
        ),
      outcomeOf({ result, reasonCode, note, undelivered }) {
        const reason = words.reason[reasonCode];
        if (!result) return capitalised(reason);
        const lead = undelivered ? t('notCarriedOut') : words.result[result];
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
