import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  exportFormat,
  MEDIA_TYPES,
  type ExportFormat,
} from '../../../../domain/exportFormat';
import { statsFileName, type StatsRange } from '../../../../domain/stats';
import { useApiMutation, useErrorWords } from '../../../shared/api';
import { Button, Notice, Row } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';

export function ExportButtons({
  range,
  disabled,
}: {
  range: StatsRange;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation('stats');
  const lang = useLanguage();
  const errorWords = useErrorWords();
  const save = useApiMutation(
    (api, format: ExportFormat) =>
      api.save(
        '/stats/export',
        { ...range, format, lang },
        {
          fileName: `${statsFileName(range)}.${format}`,
          mimeType: MEDIA_TYPES[format],
        },
      ),
    // Movements may have come in since the screen was loaded, and the file counts them.
    { invalidates: ['stats'] },
  );

  return (
    <>
      {save.error && <Notice tone="danger">{errorWords(save.error)}</Notice>}
      <Row wrap>
        {exportFormat.options.map(format => (
          <Button
            key={format}
            grow
            kind="outline"
            label={t('exportAs', { format: format.toUpperCase() })}
            disabled={disabled}
            busy={save.isPending && save.variables === format}
            onPress={() => save.mutate(format)}
          />
        ))}
      </Row>
    </>
  );
}
