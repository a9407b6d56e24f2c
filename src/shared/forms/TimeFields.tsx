import { useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clockTime, siteDate } from '../../../domain/fields';
import {
  clockTimeOf,
  dayBounds,
  instantOf,
  siteDateOf,
} from '../../../domain/siteTime';
import { toIso } from '../../../domain/time';
import { FieldFrame, fieldStyles } from '../components/FieldFrame';
import type { FieldWords } from '../components/FieldFrame';
import { Row } from '../components/Layout';
import { IconButton } from '../components/RoundButton';
import { palette, radii, typeScale } from '../constants/theme';
import { useSiteTime } from '../hooks/time';
import { CalendarInput } from '../platform/CalendarInput';
import { useField } from './useField';
import type { FieldProps } from './useField';

interface BoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}

function CalendarBox({
  mode,
  invalid,
  ...input
}: BoxProps & { mode: 'date' | 'time' }): ReactElement {
  const { calendarDate } = useSiteTime();
  const isDate = mode === 'date' && siteDate.safeParse(input.value).success;
  return (
    <View style={[fieldStyles.box, styles.box, invalid && fieldStyles.invalid]}>
      <CalendarInput
        {...input}
        mode={mode}
        invalid={invalid}
        display={isDate ? calendarDate(input.value) : undefined}
        style={styles.value}
      />
    </View>
  );
}

type InputProps = FieldWords & Pick<BoxProps, 'value' | 'onChange'>;

export function DateInput({ hint, error, ...input }: InputProps): ReactElement {
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <CalendarBox {...input} mode="date" invalid={Boolean(error)} />
    </FieldFrame>
  );
}

export function TimeInput({ hint, error, ...input }: InputProps): ReactElement {
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <CalendarBox {...input} mode="time" invalid={Boolean(error)} />
    </FieldFrame>
  );
}

function CalendarField<Values extends FieldValues, Output>({
  Input,
  control,
  name,
  ...words
}: FieldProps<Values, Output> & {
  Input: ComponentType<InputProps>;
}): ReactElement {
  const { value, onChange, error } = useField({ control, name });
  return (
    <Input {...words} value={value ?? ''} onChange={onChange} error={error} />
  );
}

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return <CalendarField {...props} Input={DateInput} />;
}

export function TimeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return <CalendarField {...props} Input={TimeInput} />;
}

/** Stands for a half-entered moment. No schema accepts it, so it cannot be saved as "none". */
const INCOMPLETE = 'incomplete';

interface MomentProps {
  clearable?: boolean;
  /** Ends a span: a date without a time includes that whole day. */
  end?: boolean;
}

function partsOf(
  at: number,
  zone: string,
  end: boolean,
): { date: string; time: string } {
  if (Number.isNaN(at)) return { date: '', time: '' };
  const dayBefore = siteDateOf(at - 1, zone);
  return end && dayBounds(dayBefore, zone).end === at
    ? { date: dayBefore, time: '' }
    : { date: siteDateOf(at, zone), time: clockTimeOf(at, zone) };
}

function instantFrom(
  date: string,
  time: string,
  zone: string,
  end: boolean,
): number | null {
  if (!siteDate.safeParse(date).success) return null;
  if (end && time === '') return dayBounds(date, zone).end;
  return clockTime.safeParse(time).success ? instantOf(date, time, zone) : null;
}

/** Holds an instant, and shows it on the site's clock wherever the device is. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  clearable,
  end = false,
}: FieldProps<Values, Output> & MomentProps): ReactElement {
  const { t } = useTranslation();
  const { zone } = useSiteTime();
  const field = useField({ control, name });
  const value = (field.value as string | null | undefined) ?? null;
  const [typed, setTyped] = useState<{
    date: string;
    time: string;
    stored: string | null;
  }>();

  const at = Date.parse(value ?? '');
  const { date, time } =
    typed?.stored === value ? typed : partsOf(at, zone, end);

  function enter(nextDate: string, nextTime: string): void {
    const instant = instantFrom(nextDate, nextTime, zone, end);
    const unfinished = nextDate || nextTime ? INCOMPLETE : null;
    const next = instant === null ? unfinished : toIso(instant);
    setTyped({ date: nextDate, time: nextTime, stored: next });
    field.onChange(next);
  }

  const error =
    field.error && Number.isNaN(at) ? t('invalid.dateTime') : field.error;
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap>
        <View style={styles.part}>
          <CalendarBox
            mode="date"
            label={t('dateOf', { label })}
            value={date}
            invalid={Boolean(error)}
            onChange={next => enter(next, end ? time : time || '00:00')}
          />
        </View>
        <Row gap={0} style={styles.part}>
          <View style={styles.part}>
            <CalendarBox
              mode="time"
              label={t('timeOf', { label })}
              value={time}
              invalid={Boolean(error)}
              onChange={next => enter(date, next)}
            />
          </View>
          {clearable && value !== null && (
            <IconButton
              icon="close"
              tone="soft"
              label={t('clearOf', { label })}
              onPress={() => enter('', '')}
            />
          )}
        </Row>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'column', alignItems: 'stretch' },
  value: {
    // As wide as its text, so that a row wraps before an hour or a year is cut off.
    width: 'auto',
    minHeight: 46,
    paddingLeft: 12,
    paddingRight: 6,
    borderRadius: radii.sm,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    backgroundColor: palette.transparent,
  },
  part: { flexGrow: 1, flexShrink: 1 },
});
