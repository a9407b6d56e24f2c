import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { id, instant } from '../../../../domain/fields';
import type { BulkEdit } from '../../../../domain/permission';
import { Confirmation, toast } from '../../../shared/components';
import {
  ChoiceField,
  DateTimeField,
  MissingChoices,
  SwitchField,
  useZodForm,
} from '../../../shared/forms';
import { useBulkEdit } from '../api/permissions';
import { useProfileOptions } from '../hooks/useProfileOptions';

export const BULK_CHANGES = ['profile', 'end', 'revoke'] as const;

export interface BulkRequest {
  change: (typeof BULK_CHANGES)[number];
  /** As they were when the question was asked. */
  rows: Pick<BulkEdit, 'ids' | 'filter'> & { expectedCount: number };
}

interface Props extends BulkRequest {
  onDone: () => void;
  onClose: () => void;
}

const how = z.enum(['add', 'remove', 'replace']);
const bulkForm = z.discriminatedUnion('change', [
  z.object({ change: z.literal('profile'), how, profileId: id }),
  z
    .object({
      change: z.literal('end'),
      noEnd: z.boolean(),
      validTo: instant.nullable(),
    })
    // An empty date must not pass for "no end", which widens access.
    .refine(({ noEnd, validTo }) => noEnd || validTo, { path: ['validTo'] }),
  z.object({ change: z.literal('revoke') }),
]);

function editOf(values: z.infer<typeof bulkForm>): BulkEdit {
  if (values.change === 'revoke') return { revoked: true };
  if (values.change === 'end')
    return { validTo: values.noEnd ? null : values.validTo };
  const { profileId } = values;
  return {
    add: { addProfileId: profileId },
    remove: { removeProfileId: profileId },
    replace: { profileIds: [profileId] },
  }[values.how];
}

export function BulkDialog({
  change,
  rows,
  onDone,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('permissions');
  const editing = useBulkEdit();
  const profiles = useProfileOptions();
  const { control, handleSubmit } = useZodForm(bulkForm, {
    change,
    how: 'add',
    profileId: '',
    noEnd: false,
    validTo: null,
  });
  const noEnd = useWatch({ control, name: 'noEnd' });
  const submit = handleSubmit(values =>
    editing.mutate(
      { ...rows, ...editOf(values) },
      {
        onSuccess: ({ updated }) => {
          toast(t('bulk.done', { count: updated }));
          onClose();
          onDone();
        },
      },
    ),
  );

  return (
    <Confirmation
      visible
      danger={change === 'revoke'}
      title={t(`bulk.${change}.question`, { count: rows.expectedCount })}
      message={t(`bulk.${change}.message`)}
      confirmLabel={t(change === 'revoke' ? 'revoke.label' : 'save')}
      busy={editing.isPending}
      error={editing.error}
      onConfirm={() => void submit()}
      onCancel={onClose}
    >
      {change === 'profile' && (
        <>
          <ChoiceField
            control={control}
            name="how"
            label={t('bulk.profile.how')}
            options={how.options.map(value => ({
              value,
              label: t(`bulk.profile.${value}`),
            }))}
          />
          <MissingChoices list="/profiles" />
          <ChoiceField
            control={control}
            name="profileId"
            look="menu"
            label={t('profiles:profile')}
            options={profiles}
          />
        </>
      )}
      {change === 'end' && (
        <>
          <SwitchField control={control} name="noEnd" label={t('noEnd')} />
          {!noEnd && (
            <DateTimeField
              control={control}
              name="validTo"
              label={t('validTo')}
              end
            />
          )}
        </>
      )}
    </Confirmation>
  );
}
