import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportFormat } from '../../../../domain/exportFormat';
import { type StatsRange } from '../../../../domain/stats';
import { useErrorWords } from '../../../shared/api';
import { Button, Notice, Row } from '../../../shared/components';
import { useExportStats } from '../api/stats';

export function ExportButtons({
  range,
  disabled,
}: {
  range: StatsRange;
  disabled: boolean;
}): ReactElement {
  const { t } = useTranslation('stats');
  const errorWords = useErrorWords();
  const save = useExportStats(range);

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
