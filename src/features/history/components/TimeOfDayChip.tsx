import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTime } from '../../../../domain/fields';
import type { MovementFilter } from '../../../../domain/movement';
import { hoursPhrase } from '../../../../domain/words/movementFilter';
import { Button, Chip, Dialog } from '../../../shared/components';
import { TimeInput } from '../../../shared/forms';

type Hours = Pick<MovementFilter, 'fromTime' | 'toTime'>;

interface Props {
  value: Hours;
  onChange: (hours: Hours) => void;
}

export function TimeOfDayChip({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const [choosing, setChoosing] = useState(false);
  const [label, chosen] = [t('hours.label'), hoursPhrase(value)];
  return (
    <>
      <Chip
        label={chosen ?? label}
        accessibilityLabel={chosen ? `${label}: ${chosen}` : label}
        selected={chosen !== undefined}
        trailingIcon="menu-down"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <HoursDialog
          value={value}
          onChange={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function HoursDialog({
  value,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const [from, setFrom] = useState(value.fromTime ?? '');
  const [to, setTo] = useState(value.toTime ?? '');
  const problemOf = (time: string): string | undefined =>
    time && !clockTime.safeParse(time).success
      ? t('hours.notATime')
      : undefined;
  function choose(fromTime: string, toTime: string): void {
    onClose();
    onChange({ fromTime: fromTime || undefined, toTime: toTime || undefined });
  }
  return (
    <Dialog
      visible
      title={t('hours.label')}
      onClose={onClose}
      actions={
        <>
          <Button
            grow
            kind="outline"
            label={t('hours.all')}
            onPress={() => choose('', '')}
          />
          <Button
            grow
            label={t('range.apply')}
            disabled={Boolean(problemOf(from) ?? problemOf(to))}
            onPress={() => choose(from, to)}
          />
        </>
      }
    >
      <TimeInput
        label={t('hours.from')}
        value={from}
        onChange={setFrom}
        error={problemOf(from)}
      />
      <TimeInput
        label={t('hours.to')}
        hint={t('hours.hint')}
        value={to}
        onChange={setTo}
        error={problemOf(to)}
      />
    </Dialog>
  );
}
