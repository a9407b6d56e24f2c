import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IGNORED,
  importField,
  type ImportResult,
} from '../../../../domain/permissionImport';
import { Column, SectionLabel, Text } from '../../../shared/components';
import { SearchChoiceInput } from '../../../shared/forms';
import type { ImportRequest } from '../api/files';

type Mapping = NonNullable<ImportRequest['columns']>;

interface Props {
  columns: ImportResult['columns'];
  /** What the admin chose, of which `columns` may not know yet. */
  chosen: Mapping | undefined;
  onChange: (mapping: Mapping) => void;
}

export function ImportColumns({
  columns,
  chosen,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('imports');
  const mapping: Mapping =
    chosen ?? columns.map(({ field }) => field ?? IGNORED);
  const fields: Mapping = [IGNORED, ...importField.options];
  const options = fields.map(value => ({ value, label: t(`fields.${value}`) }));
  return (
    <Column>
      <SectionLabel>{t('columns')}</SectionLabel>
      <Text variant="small" tone="soft">
        {t('columnsHint')}
      </Text>
      {columns.map(
        ({ heading, example }, index) =>
          Boolean(heading || example) && (
            <SearchChoiceInput
              key={index}
              label={heading || t('columnNumber', { number: index + 1 })}
              hint={example ? t('example', { example }) : undefined}
              options={options}
              value={mapping[index] ?? IGNORED}
              onChange={field =>
                onChange(
                  mapping.map((each, at) => (at === index ? field : each)),
                )
              }
            />
          ),
      )}
    </Column>
  );
}
