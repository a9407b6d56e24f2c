import type { TFunction } from 'i18next';
import type { ScheduleMode } from '../../../../domain/schedule';
import { palette } from '../../../shared/constants/theme';

interface ModeOption {
  value: ScheduleMode;
  label: string;
  color: string;
}

/** Permanently open comes first, as the usual reason for a window. */
export function modeOptions(t: TFunction<'schedules'>): ModeOption[] {
  const colors = [
    ['permanently_open', palette.ok],
    ['normally_closed', palette.neutral],
    ['access_only', palette.warn],
  ] as const;
  return colors.map(([value, color]) => ({
    value,
    color,
    label: t(`mode.${value}`),
  }));
}
