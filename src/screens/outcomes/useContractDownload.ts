import { useDownload } from '@/hooks/useDownload';
import { downloadFile, type Contract } from '@/services/api';

export function useContractDownload({ pdfKey, pdfName }: Contract) {
  const { startDownload, isDownloading } = useDownload();
  function downloadContract() {
    if (!pdfKey || !pdfName) return;
    startDownload({
      fileName: pdfName,
      request: (options) => downloadFile({ ...options, path: { key: pdfKey } }),
    });
  }
  return { downloadContract, isDownloading };
}
