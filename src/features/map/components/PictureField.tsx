import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PLAN_BYTES, PLAN_LIMITS } from '../../../../domain/plan';
import { Button, FieldFrame, IconText } from '../../../shared/components';
import { useField } from '../../../shared/forms';
import type { FieldTarget } from '../../../shared/forms/useField';
import { pickFile } from '../../../shared/platform/pickFile';

interface Values {
  name: string;
  fileName: string;
}

interface Props extends Pick<FieldTarget<Values, Values>, 'control'> {
  replaces: boolean;
  /** The form holds only the file's name. */
  onPick: (content: Blob) => void;
}

export function PictureField({
  control,
  replaces,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation('plans');
  const label = t('form.picture');
  const field = useField({ control, name: 'fileName', label });
  const [problem, setProblem] = useState<string>();

  async function pick(): Promise<void> {
    setProblem(undefined);
    const file = await pickFile('picture', MAX_PLAN_BYTES);
    if (file === 'too_large')
      return setProblem(t('form.tooLarge', PLAN_LIMITS));
    if (!file) return;
    onPick(file.content);
    field.onChange(file.name || label);
  }

  const hints = [
    t('form.pictureHint', PLAN_LIMITS),
    replaces && t('form.placesStay'),
  ];
  return (
    <FieldFrame
      label={label}
      hint={hints.filter(Boolean).join(' ')}
      error={problem ?? field.error}
    >
      {field.value ? (
        <IconText icon="file-image-outline">{field.value}</IconText>
      ) : null}
      <Button
        kind="outline"
        icon="image-plus"
        label={t(replaces || field.value ? 'form.replace' : 'form.choose')}
        onPress={() => void pick().catch(() => setProblem(t('form.unread')))}
      />
    </FieldFrame>
  );
}
