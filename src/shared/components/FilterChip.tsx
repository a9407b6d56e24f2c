import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../types/option';
import { Chip } from './Chip';
import { ChoiceDialog } from './ChoiceDialog';

interface Props<Value> {
  /** Names the filter, and is shown while nothing is chosen. */
  label: string;
  allLabel?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        label={chosen?.label ?? label}
        accessibilityLabel={chosen ? `${label}: ${chosen.label}` : label}
        selected={chosen !== undefined}
        trailingIcon="menu-down"
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceDialog<Value | undefined>
          visible
          title={label}
          options={[
            { value: undefined, label: allLabel ?? t('all') },
            ...options,
          ]}
          selected={[value]}
          onPick={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
