import { z } from 'zod';

export const exportFormat = z.enum(['csv', 'pdf']);
export type ExportFormat = z.infer<typeof exportFormat>;

export const MEDIA_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
};
