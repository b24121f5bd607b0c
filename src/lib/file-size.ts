import { t } from '@/i18n';

export const MAX_UPLOAD_BYTES = 20 * 1024 * 1024;

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1000
    ? t('files.kilobytes', { size: kilobytes })
    : t('files.megabytes', { size: Number((kilobytes / 1024).toFixed(1)) });
}
