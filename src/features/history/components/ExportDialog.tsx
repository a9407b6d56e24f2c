import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ExportFormat } from '../../../../domain/exportFormat';
import {
  MAX_PDF_MOVEMENTS,
  type MovementFilter,
} from '../../../../domain/movement';
import { DAY } from '../../../../domain/time';
import {
  exportFileName,
  filterPhrases,
} from '../../../../domain/words/movementFilter';
import { useErrorWords } from '../../../shared/api';
import {
  Button,
  Dialog,
  Notice,
  Segments,
  Text,
  toast,
} from '../../../shared/components';
import {
  useGroups,
  useLanguage,
  useSettings,
  useSiteTime,
} from '../../../shared/hooks';
import { serverNow } from '../../../store/site';
import { useExportMovements } from '../api/history';
import { useHistoryBarriers } from './PlaceChips';

const FORMATS = [
  { value: 'csv', label: 'CSV' },
  { value: 'pdf', label: 'PDF' },
] as const;

export function ExportDialog({
  filter,
  onClose,
}: {
  filter: MovementFilter;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('history');
  const lang = useLanguage();
  const errorWords = useErrorWords();
  const time = useSiteTime();
  const phrases = filterPhrases(filter, {
    lang,
    zone: time.zone,
    places: [
      useGroups().find(({ id }) => id === filter.groupId)?.name,
      useHistoryBarriers().find(({ value }) => value === filter.barrierId)
        ?.label,
    ],
  });
  const keptSince = time.day(
    serverNow() - (useSettings()?.retentionDays ?? 0) * DAY,
  );
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [bytes, setBytes] = useState(0);
  const saving = useExportMovements({
    filter,
    format,
    fileName: exportFileName(phrases, keptSince),
    onProgress: setBytes,
  });
  const hidden = useRef(false);

  function start(): void {
    setBytes(0);
    saving
      .mutateAsync(undefined, { onSuccess: onClose })
      .catch((error: unknown) => {
        if (hidden.current)
          toast(t('exporting.failed', { reason: errorWords(error) }));
      });
  }

  function close(): void {
    hidden.current = true;
    onClose();
  }

  const megabytes = (bytes / 1e6).toLocaleString(lang, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  return (
    <Dialog
      visible
      icon="export-variant"
      title={t('exporting.title')}
      onClose={close}
      actions={
        <>
          <Button
            grow
            kind="outline"
            label={saving.isPending ? t('exporting.hide') : t('cancel')}
            onPress={close}
          />
          <Button
            grow
            label={t('exporting.start', { format: format.toUpperCase() })}
            busy={saving.isPending}
            onPress={start}
          />
        </>
      }
    >
      <Text tone="soft">
        {phrases.length > 0
          ? t('exporting.scope', { filter: phrases.join(' · ') })
          : t('exporting.everything')}
      </Text>
      <Segments<ExportFormat>
        label={t('exporting.format')}
        options={FORMATS}
        value={format}
        onChange={setFormat}
      />
      <Text variant="small" tone="faint">
        {`${t(`exporting.${format}`, { most: MAX_PDF_MOVEMENTS.toLocaleString(lang) })} ${t('keptSince', { date: time.calendarDate(keptSince) })}`}
      </Text>
      {saving.isPending && (
        <Text role="status" variant="small" tone="glow" figures>
          {bytes > 0
            ? t('exporting.received', { megabytes })
            : t('exporting.preparing')}
        </Text>
      )}
      {saving.isError && (
        <Notice tone="danger">{errorWords(saving.error)}</Notice>
      )}
    </Dialog>
  );
}
