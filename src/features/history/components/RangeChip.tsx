import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { siteDate } from '../../../../domain/fields';
import {
  Button,
  Chip,
  Dialog,
  Row,
  SectionLabel,
} from '../../../shared/components';
import { DateInput } from '../../../shared/forms';
import { useSiteTime } from '../../../shared/hooks';
import { type Ends, presetsOn, useRangeLabel } from '../hooks/useRangeLabel';
import { useToday } from '../hooks/useToday';

interface Props {
  value: Ends;
  onChange: (ends: Ends) => void;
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
