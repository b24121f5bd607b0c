import { useMutation } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { useSnackbar } from '@/context/SnackbarContext';
import { getErrorMessage } from '@/services/api/errors';
import { TRANSFER_TIMEOUT_MS } from '@/services/api/http-client';
import { shareFile } from '@/services/device/files';

const DOWNLOAD_OPTIONS = {
  responseType: 'arraybuffer' as const,
  timeout: TRANSFER_TIMEOUT_MS,
  // An error response is JSON, but arrives as bytes like the file would.
  transformResponse: (data: ArrayBuffer, headers: Record<string, unknown>): unknown =>
    String(headers['content-type']).startsWith('application/json')
      ? JSON.parse(new TextDecoder().decode(data))
      : data,
};

interface DownloadRequest {
  fileName: string;
  /** Calls a generated download operation: `(options) => downloadFile({ ...options, path: { key } })`. */
  request: (options: typeof DOWNLOAD_OPTIONS) => Promise<AxiosResponse<unknown>>;
}

/** Downloads a file, then opens the share sheet on a phone or saves it in a browser. */
export function useDownload() {
  const showSnackbar = useSnackbar();
  const mutation = useMutation({
    async mutationFn({ fileName, request }: DownloadRequest) {
      const { data, headers } = await request(DOWNLOAD_OPTIONS);
      const type = String(headers['content-type']).replace(/;.*/, '');
      await shareFile({ name: fileName, type, bytes: new Uint8Array(data as ArrayBuffer) });
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });
  return { startDownload: mutation.mutate, isDownloading: mutation.isPending };
}
