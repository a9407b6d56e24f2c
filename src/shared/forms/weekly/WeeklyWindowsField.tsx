import { useState } from 'react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldFrame } from '../../components/FieldFrame';
import { Row } from '../../components/Layout';
import { IconButton } from '../../components/RoundButton';
import { StatusCard } from '../../components/StatusCard';
import { Text } from '../../components/Text';
import { palette, radii, space } from '../../constants/theme';
import { useSiteTime } from '../../hooks/time';
import { useField } from '../useField';
import type { FieldProps } from '../useField';
import { PatternDialog } from './PatternDialog';
import { WeekGrid } from './WeekGrid';
import { fits, patternInWords, patternsOf, windowsOf } from './windows';
import type { ModedWindow, Pattern, WindowMode } from './windows';

const WORKING_HOURS: Pattern = {
  days: [1, 2, 3, 4, 5],
  start: '08:00',
  end: '17:00',
};

interface Props<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  /** With these, each window has a mode. A new one takes the first. */
  modes?: readonly WindowMode[];
  emptyText: string;
}

export function WeeklyWindowsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  modes,
  emptyText,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { weekday } = useSiteTime();
  const { value, onChange, error } = useField({ control, name });
  const windows = (value as ModedWindow[] | undefined) ?? [];
  const [editing, setEditing] = useState<Pattern | 'new' | null>(null);
  const without = (pattern: Pattern): ModedWindow[] =>
    windows.filter(window => !fits(window, pattern));

  function keep(pattern: Pattern): void {
    const others = editing && editing !== 'new' ? without(editing) : windows;
    const distinct = others.filter(
      window => !(fits(window, pattern) && pattern.days.includes(window.day)),
    );
    onChange([...distinct, ...windowsOf(pattern)]);
    setEditing(null);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <StatusCard
        outlined
        tone={error ? 'danger' : undefined}
        style={styles.card}
      >
        {(windows.length > 0 || modes) && (
          <WeekGrid windows={windows} modes={modes} />
        )}
        {windows.length === 0 && (
          <Text variant="small" tone="soft">
            {emptyText}
          </Text>
        )}
        {patternsOf(windows).map(pattern => {
          const mode = modes?.find(each => each.value === pattern.mode);
          const when = patternInWords(pattern, weekday);
          return (
            <Row key={`${when} ${pattern.mode}`} wrap gap={0}>
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: mode?.color ?? palette.glow },
                ]}
              />
              <View style={styles.words}>
                <Text figures>{when}</Text>
                {mode && (
                  <Text variant="small" tone="soft">
                    {mode.label}
                  </Text>
                )}
              </View>
              <IconButton
                icon="pencil-outline"
                label={t('editOf', { label: when })}
                onPress={() => setEditing(pattern)}
              />
              <IconButton
                icon="close"
                tone="soft"
                label={t('removeOf', { label: when })}
                onPress={() => onChange(without(pattern))}
              />
            </Row>
          );
        })}
        <Button
          compact
          kind="outline"
          icon="plus"
          label={t('weekly.add')}
          onPress={() => setEditing('new')}
        />
      </StatusCard>
      {editing && (
        <PatternDialog
          initial={
            editing === 'new'
              ? { ...WORKING_HOURS, ...(modes && { mode: modes[0]?.value }) }
              : editing
          }
          modes={modes}
          onDone={keep}
          onCancel={() => setEditing(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  swatch: { width: 12, height: 12, marginRight: 12, borderRadius: radii.round },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
