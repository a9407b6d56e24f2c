import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { personQuery, type PersonQuery } from '../../../../domain/privacy';
import { Button, Column } from '../../../shared/components';
import { ChoiceField, TextField, useZodForm } from '../../../shared/forms';

export function PersonSearch({
  onSearch,
}: {
  onSearch: (query: PersonQuery) => void;
}): ReactElement {
  const { t } = useTranslation('privacy');
  const form = useZodForm(personQuery, { by: 'name', value: '' });
  const search = (): void => void form.handleSubmit(query => onSearch(query))();
  return (
    <Column gap="md">
      <ChoiceField
        control={form.control}
        name="by"
        label={t('searchBy')}
        look="menu"
        options={personQuery.shape.by.options.map(value => ({
          value,
          label: t(`by.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="value"
        label={t('value')}
        hint={t('valueHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={search}
      />
      <Button icon="magnify" label={t('find')} onPress={search} />
    </Column>
  );
}
