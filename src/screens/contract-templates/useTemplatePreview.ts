import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { previewContractTemplate, type PreviewContractTemplateData } from '@/services/api';

export function useTemplatePreview(body: PreviewContractTemplateData['body']) {
  return useQuery({
    queryKey: ['previewContractTemplate', body],
    queryFn: async ({ signal }) => (await previewContractTemplate({ body, signal })).data,
    placeholderData: keepPreviousData,
    // Each edit has its own query, and storing them would evict the records that are cached for offline use.
    persister: undefined,
  });
}
