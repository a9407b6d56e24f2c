import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Barrier } from '../../../../domain/barrier';
import { isSlow, type TravelTime } from '../../../../domain/channelHealth';
import { SECOND } from '../../../../domain/time';
import { Notice, Row, Text } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';

const RUNS = ['opening', 'closing'] as const;

function Figure({
  label,
  value,
  warn = false,
}: {
  label: string;
  value: string;
  warn?: boolean;
}): ReactElement {
  return (
    <Row spread wrap gap="xs">
      <Text variant="small" tone="soft">
        {label}
      </Text>
      <Text variant="small" figures tone={warn ? 'warn' : undefined}>
        {value}
      </Text>
    </Row>
  );
}

/** What the service firm looks for: a fault, a reader that is being skipped, and wear. */
export function BarrierHealth({ barrier }: { barrier: Barrier }): ReactElement {
  const { t } = useTranslation('devices');
  const language = useLanguage();
  const { fault, readerProblems, wear } = barrier;
  const seconds = (ms: number): string =>
    (ms / SECOND).toLocaleString(language, {
      minimumFractionDigits: 1,
      maximumFractionDigits: 1,
    });
  const travelWords = (time: TravelTime): string => {
    const last = seconds(time.lastMs);
    if (time.usualMs === null) return t('wear.last', { last });
    const usual = seconds(time.usualMs);
    return isSlow(time)
      ? t('wear.slow', { last, usual })
      : t('wear.againstUsual', { last, usual });
  };
  return (
    <>
      {wear && (
        <Figure
          label={t('wear.cycles')}
          value={wear.cycles.toLocaleString(language)}
        />
      )}
      {RUNS.map(run => {
        const time = wear?.[run];
        return (
          time && (
            <Figure
              key={run}
              label={t(`wear.${run}`)}
              value={travelWords(time)}
              warn={isSlow(time)}
            />
          )
        );
      })}
      {fault && <Notice tone="warn">{fault}</Notice>}
      {readerProblems.map(({ reader, cause, detail }) => (
        <Notice key={reader} tone="warn">
          {t(`readerProblem.${cause}`, { reader, detail })}
        </Notice>
      ))}
    </>
  );
}
