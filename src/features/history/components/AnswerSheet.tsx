import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessAnswer } from '../../../../domain/movement';
import { phrases } from '../../../../domain/words/phrases';
import { DockingSheet, Notice, Text } from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import { useMovementWords } from '../hooks/useMovementWords';
import { CheckList } from './CheckList';

/** The answer to "Would this get in?". */
export function AnswerSheet({
  answer,
  onClose,
}: {
  answer: AccessAnswer;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('history');
  const words = useMovementWords();
  const time = useSiteTime();
  return (
    <DockingSheet
      visible
      modal
      onClose={onClose}
      title={t(`ask.${answer.result}`, {
        reason: words.reason[answer.reasonCode],
      })}
      subtitle={phrases(
        time.dateTime(answer.at),
        answer.barrierName,
        words.whoOf(answer),
      )}
    >
      {answer.fromCopy?.asOf && (
        <Notice tone="warn" icon="lan-disconnect">
          {t('outage:why.fromCopy', {
            time: time.moment(answer.fromCopy.asOf),
          })}
        </Notice>
      )}
      <CheckList movement={answer} />
      <Text variant="caption" tone="faint">
        {t('ask.locksNow')}
      </Text>
    </DockingSheet>
  );
}
