import { useEffect, useState } from 'react';
import { useSnackbar } from '@/context/SnackbarContext';
import { t } from '@/i18n';
import type { DownloadExportArchiveData } from '@/services/api';
import { API_URL, getAuthorizationHeaders } from '@/services/api/http-client';
import { downloadAndShareFile } from '@/services/device/files';

const ARCHIVE_PATH: DownloadExportArchiveData['url'] = '/export/archive';

/** Downloads the export archive without holding it in memory. Leaving the screen cancels the download. */
export function useArchiveDownload() {
  const showSnackbar = useSnackbar();
  const [abortController, setAbortController] = useState<AbortController>();
  const [byteCount, setByteCount] = useState(0);
  useEffect(() => () => abortController?.abort(), [abortController]);

  async function startDownload(name: string) {
    const controller = new AbortController();
    setAbortController(controller);
    setByteCount(0);
    try {
      await downloadAndShareFile(
        { url: API_URL + ARCHIVE_PATH, headers: getAuthorizationHeaders(), name, type: 'application/zip' },
        { signal: controller.signal, onProgress: setByteCount },
      );
    } catch {
      if (!controller.signal.aborted) showSnackbar(t('dataExport.failed'));
    } finally {
      setAbortController(undefined);
    }
  }

  return {
    startDownload,
    cancelDownload: () => abortController?.abort(),
    isDownloading: abortController !== undefined,
    byteCount,
  };
}
