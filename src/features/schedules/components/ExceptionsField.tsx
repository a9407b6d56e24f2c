import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScheduleInput } from '../../../../domain/schedule';
import {
  Button,
  FieldFrame,
  IconButton,
  Row,
  StatusCard,
} from '../../../shared/components';
import { space } from '../../../shared/constants/theme';
import { ChoiceField, DateField } from '../../../shared/forms';
import { modeOptions } from '../utils/modes';

export function ExceptionsField({
  control,
}: {
  control: Control<ScheduleInput>;
}): ReactElement {
  const { t } = useTranslation('schedules');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'exceptions',
  });
  return (
    <FieldFrame label={t('exceptions')} hint={t('exceptionsHint')}>
      {fields.map(({ id }, index) => (
        <StatusCard
          key={id}
          accessibilityLabel={t('exception', { number: index + 1 })}
          style={styles.card}
        >
          <Row wrap gap="xs" style={styles.top}>
            <View style={styles.date}>
              <DateField
                control={control}
                name={`exceptions.${index}.date`}
                label={t('date')}
              />
            </View>
            <IconButton
              icon="close"
              tone="soft"
              label={t('removeException', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <ChoiceField
            control={control}
            name={`exceptions.${index}.mode`}
            label={t('modeLabel')}
            options={modeOptions(t)}
          />
        </StatusCard>
      ))}
      <Button
        compact
        kind="outline"
        icon="plus"
        label={t('addException')}
        onPress={() =>
          append({ date: '', mode: 'normally_closed' }, { shouldFocus: false })
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  date: { flexGrow: 1, flexShrink: 1 },
});
