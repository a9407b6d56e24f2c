import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommandInput } from '../../../../domain/command';
import { SECOND } from '../../../../domain/time';
import type { Direction } from '../../../../domain/vocabulary';
import { Chip, FieldFrame, Row, Segments } from '../../../shared/components';
import { useSiteTime } from '../../../shared/hooks';
import type { CommandRequest } from '../types';

const DIRECTIONS: Direction[] = ['in', 'out', 'none'];

interface Props {
  request: CommandRequest;
  input: CommandInput;
  onChange: (change: Partial<CommandInput>) => void;
}

export function CommandChoices({
  request,
  input,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('commands');
  const { duration } = useSiteTime();
  const context = input.action === 'open' ? 'open' : undefined;
  return (
    <>
      {request.askDirection && (
        <FieldFrame label={t('direction.label')}>
          <Segments
            label={t('direction.label')}
            options={DIRECTIONS.map(value => ({
              value,
              label: t(`direction.${value}`),
            }))}
            value={input.direction ?? 'none'}
            onChange={direction => onChange({ direction })}
          />
        </FieldFrame>
      )}
      {request.durations && (
        <FieldFrame label={t('duration.label', { context })}>
          <Row wrap>
            {request.durations.map(seconds => (
              <Chip
                key={seconds ?? 0}
                label={
                  seconds === null
                    ? t('duration.none', { context })
                    : duration(seconds * SECOND)
                }
                selected={seconds === (input.durationSeconds ?? null)}
                onPress={() => onChange({ durationSeconds: seconds })}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </>
  );
}
