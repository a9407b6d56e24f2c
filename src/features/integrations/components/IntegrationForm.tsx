import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Delete, Save } from '../../../shared/api';
import { DeleteButton } from '../../../shared/components';
import { FormScreen, SwitchField } from '../../../shared/forms';
import { SecretScreen, type IntegrationKind } from './SecretScreen';

interface Props<Values extends FieldValues, Input, Created> {
  kind: IntegrationKind;
  saved: { id: string; name: string } | undefined;
  form: UseFormReturn<Values, unknown, Input>;
  activeField: FieldPath<Values>;
  onSave: Save<Input, Created>;
  onDelete: Delete;
  secretOf: (created: Created) => string;
  /** Its own fields. */
  children: ReactNode;
}

/** The form of an API key or a webhook. A new one shows its secret once, and a saved one can be switched off or deleted. */
export function IntegrationForm<
  Values extends FieldValues,
  Input,
  Created extends { name: string },
>({
  kind,
  saved,
  form,
  activeField,
  onSave,
  onDelete,
  secretOf,
  children,
}: Props<Values, Input, Created>): ReactElement {
  const { t } = useTranslation('integrations');
  const [created, setCreated] = useState<Created>();
  if (created)
    return (
      <SecretScreen
        kind={kind}
        name={created.name}
        secret={secretOf(created)}
      />
    );
  return (
    <FormScreen
      title={t(saved ? `${kind}.edit` : `${kind}.add`)}
      subtitle={saved?.name}
      form={form}
      onSave={onSave}
      onSaved={saved ? undefined : setCreated}
    >
      {children}
      {saved && (
        <>
          <SwitchField
            control={form.control}
            name={activeField}
            label={t('switchedOn')}
            hint={t(`${kind}.activeHint`)}
          />
          <DeleteButton
            label={t(`${kind}.delete`)}
            question={t('deleteQuestion', { name: saved.name })}
            message={t(`${kind}.deleteMessage`)}
            write={() => onDelete(saved.id)}
          />
        </>
      )}
    </FormScreen>
  );
}
