import { useState } from 'react';
import type { RecordPickerProps } from '@/components/shared/fields/RecordField';
import { PICKER_PAGE_SIZE, PickerSheet } from '@/components/shared/PickerSheet';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { t } from '@/i18n';
import { listCasesInfiniteOptions, type CaseReference, type CaseStatus } from '@/services/api';
import { CaseRow } from '../components/CaseRow';

export function CasePickerSheet({
  status,
  onSelect,
  ...sheetProps
}: RecordPickerProps<CaseReference> & { status?: CaseStatus }) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(
    listCasesInfiniteOptions({ query: { search, status, limit: PICKER_PAGE_SIZE } }),
  );
  return (
    <PickerSheet
      {...sheetProps}
      searchPlaceholder={t('cases.searchPlaceholder')}
      search={search}
      onSearch={setSearch}
      query={query}
      renderItem={(officerCase) => (
        <CaseRow officerCase={officerCase} onPress={() => onSelect(officerCase)} />
      )}
      emptyMessage={t('cases.emptyTitles.open')}
    />
  );
}
