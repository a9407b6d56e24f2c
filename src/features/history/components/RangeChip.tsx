import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { siteDate } from '../../../../domain/fields';
import { addDays } from '../../../../domain/siteTime';
import {
  Button,
  Chip,
  Dialog,
  Row,
  SectionLabel,
} from '../../../shared/components';
import { DateInput } from '../../../shared/forms';
import { useSiteTime } from '../../../shared/hooks';
import { useToday } from '../hooks/useToday';

export interface Ends {
  from?: string;
  to?: string;
}

interface Props {
  value: Ends;
  onChange: (ends: Ends) => void;
}

/** Those that reach to now have no end, so that they stay live past midnight. */
function presetsOn(today: string): ({ key: string } & Ends)[] {
  const yesterday = addDays(today, -1);
  return [
    { key: 'all' },
    { key: 'today', from: today },
    { key: 'yesterday', from: yesterday, to: yesterday },
    { key: 'week', from: addDays(today, -6) },
    { key: 'month', from: addDays(today, -29) },
  ];
}

export function useRangeLabel({ from, to }: Ends): string {
  const { t } = useTranslation('history');
  const time = useSiteTime();
  const preset = presetsOn(useToday()).find(
    each => each.from === from && each.to === to,
  );
  const shown = (end?: string): string | undefined =>
    end && (end.includes('T') ? time.dateTime(end) : time.calendarDate(end));
  if (preset) return t(`range.${preset.key}`);
  if (from && to)
    return from === to ? (shown(from) ?? '') : `${shown(from)} – ${shown(to)}`;
  return from
    ? t('range.since', { date: shown(from) })
    : t('range.until', { date: shown(to) });
}

export function RangeChip({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('history');
  const [choosing, setChoosing] = useState(false);
  const label = useRangeLabel(value);
  const set = Boolean(value.from ?? value.to);
  function choose({ from, to }: Ends): void {
    setChoosing(false);
    onChange({ from, to });
  }
  return (
    <>
      <Chip
        label={set ? label : t('range.label')}
        accessibilityLabel={
          set ? `${t('range.label')}: ${label}` : t('range.label')
        }
        selected={set}
        trailingIcon="menu-down"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <RangeDialog
          value={value}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

function RangeDialog({
  value,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('history');
  const today = useToday();
  const time = useSiteTime();
  const dateOf = (end?: string): string =>
    end?.includes('T') ? time.day(end) : (end ?? '');
  const [from, setFrom] = useState(dateOf(value.from));
  const [to, setTo] = useState(dateOf(value.to));
  const problemOf = (date: string): string | undefined =>
    date && !siteDate.safeParse(date).success ? t('range.notADate') : undefined;
  const toProblem =
    problemOf(to) ??
    (from && to && to < from ? t('range.backwards') : undefined);

  return (
    <Dialog
      visible
      title={t('range.label')}
      onClose={onClose}
      actions={
        <>
          <Button grow kind="outline" label={t('cancel')} onPress={onClose} />
          <Button
            grow
            label={t('range.apply')}
            disabled={Boolean(problemOf(from) ?? toProblem)}
            onPress={() =>
              onChange({ from: from || undefined, to: to || undefined })
            }
          />
        </>
      }
    >
      <Row wrap>
        {presetsOn(today).map(preset => (
          <Chip
            key={preset.key}
            label={t(`range.${preset.key}`)}
            selected={preset.from === value.from && preset.to === value.to}
            onPress={() => onChange(preset)}
          />
        ))}
      </Row>
      <SectionLabel>{t('range.custom')}</SectionLabel>
      <DateInput
        label={t('range.from')}
        value={from}
        onChange={setFrom}
        error={problemOf(from)}
      />
      <DateInput
        label={t('range.to')}
        value={to}
        onChange={setTo}
        error={toProblem}
      />
    </Dialog>
  );
}
